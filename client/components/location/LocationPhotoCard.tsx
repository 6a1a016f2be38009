export { LocationCard as LocationPhotoCard } from "@/components/zones/LocationCard";

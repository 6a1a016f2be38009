export { LocationPhotoView } from "@/components/zones/LocationPhotoView";

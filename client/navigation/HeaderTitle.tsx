export { HeaderTitle } from "@/components/header/HeaderTitle";

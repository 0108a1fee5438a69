export { ChartFeatureSheet as default } from "@/lakes/components/ChartFeatureSheet";

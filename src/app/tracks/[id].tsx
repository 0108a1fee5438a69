export { TrackSheet as default } from "@/tracks/components/TrackSheet";

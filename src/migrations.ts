import { CREATE_ANCHOR_TABLES } from "@/anchor/migrations";
import { CREATE_COMMUNITY_TABLES } from "@/community/migrations";
import { CREATE_FOLDER_TABLES } from "@/folders/migrations";
import { CREATE_LAKE_TABLES } from "@/lakes/migrations";
import { CREATE_MARKER_TABLES } from "@/markers/migrations";
import { CREATE_PHOTO_TABLES } from "@/photos/migrations";
import { CREATE_RECORDING_TABLE } from "@/recording/migrations";
import { CREATE_SETTINGS_TABLE } from "@/settings/migrations";
import { CREATE_TRACK_TABLES } from "@/tracks/migrations";

/** Entry n produces database version n + 1. Once released, an entry never changes: append a new one. */
export const MIGRATIONS = [
  [
    CREATE_SETTINGS_TABLE,
    CREATE_FOLDER_TABLES,
    CREATE_TRACK_TABLES,
    CREATE_MARKER_TABLES,
    CREATE_PHOTO_TABLES,
    CREATE_RECORDING_TABLE,
    CREATE_LAKE_TABLES,
    CREATE_ANCHOR_TABLES,
    CREATE_COMMUNITY_TABLES,
  ].join(";\n"),
];

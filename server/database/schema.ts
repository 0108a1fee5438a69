import type { Generated, Kysely } from "kysely";

import type { PointType } from "@/api/communitySchemas";

export interface Tables {
  users: { id: Generated<number>; email: string; name: string };
  sign_in_codes: { email: string; salt: Buffer; code_hash: Buffer; attempt_count: number; expires_at: Date };
  sessions: { token_hash: Buffer; user_id: number; expires_at: Date };
  points: { id: string; type: PointType; name: string; summary: string; lat: number; lon: number };
  reviews: {
    id: Generated<number>;
    point_id: string;
    user_id: number;
    rating: number;
    text: string;
    updated_at: Date;
  };
}

export type ServerDatabase = Kysely<Tables>;

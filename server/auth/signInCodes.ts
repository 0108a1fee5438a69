import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@/api/authSchemas";

import type { Store } from "../routeDependencies";

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

/** A slow hash, because a fast one would give up a 6-digit code to anyone who reads the table. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, HASH_BYTES);
}

/** Replaces any earlier code for `email`. */
export async function createSignInCode({ database, clock }: Store, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const salt = randomBytes(SALT_BYTES);
  const values = {
    salt,
    code_hash: await hashCode(code, salt),
    attempt_count: 0,
    expires_at: new Date(clock.now() + CODE_LIFETIME_MINUTES * 60_000),
  };

  await database.deleteFrom("sign_in_codes").where("expires_at", "<=", new Date(clock.now())).execute();
  await database
    .insertInto("sign_in_codes")
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(values))
    .execute();
  return code;
}

/** Returns true at most once for a code. */
export async function redeemSignInCode(
  { database, clock }: Store,
  email: string,
  code: string,
): Promise<boolean> {
  // One statement checks and counts the attempt, so concurrent attempts cannot exceed the limit.
  const storedCode = await database
    .updateTable("sign_in_codes")
    .set((expression) => ({ attempt_count: expression("attempt_count", "+", 1) }))
    .where("email", "=", email)
    .where("attempt_count", "<", MAX_ATTEMPT_COUNT)
    .where("expires_at", ">", new Date(clock.now()))
    .returning(["salt", "code_hash"])
    .executeTakeFirst();
  if (!storedCode || !timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.code_hash)) {
    return false;
  }

  const { numDeletedRows } = await database
    .deleteFrom("sign_in_codes")
    .where("email", "=", email)
    .where("code_hash", "=", storedCode.code_hash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

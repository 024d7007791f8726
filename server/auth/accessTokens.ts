import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sid: string;
  /** Seconds since the epoch. */
  exp: number;
}

export type AccessTokens = Awaited<ReturnType<typeof createAccessTokens>>;

export async function createAccessTokens(secret: string) {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Web Crypto takes a round trip through the thread pool for each signature.
  const verifiedClaims = new Map<string, Claims>();

  async function verifyAndCache(token: string): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify<Claims>(token, key, {
        algorithms: [ALGORITHM],
      });
      if (verifiedClaims.size >= MAX_CACHED_TOKEN_COUNT) {
        verifiedClaims.clear();
      }
      verifiedClaims.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return null;
      }
      throw error;
    }
  }

  return {
    sign(sessionId: string): Promise<string> {
      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key);
    },
    /** Returns the session id, or null when `token` is invalid or expired. */
    async verify(token: string): Promise<string | null> {
      const claims = verifiedClaims.get(token) ?? (await verifyAndCache(token));
      return claims && Date.now() < claims.exp * 1000 ? claims.sid : null;
    },
  };
}

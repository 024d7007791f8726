import { addAbortSignal, type Readable } from 'node:stream';
import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';

export type ResourceKind = 'page' | 'image';

export type FetchFailureReason =
  | 'blocked_address'
  | 'refused'
  | 'not_found'
  | 'timeout'
  | 'unreachable'
  | 'wrong_type'
  | 'too_large';

export class FetchFailure extends Error {
  readonly reason: FetchFailureReason;

  constructor(reason: FetchFailureReason, options?: ErrorOptions) {
    super(`Resource fetch failed with reason ${reason}`, options);
    this.name = 'FetchFailure';
    this.reason = reason;
  }
}

export interface FetchedResource {
  body: Buffer;
  contentType: string | undefined;
  finalUrl: string;
}

export type ResourceFetcher = (
  url: string,
  kind: ResourceKind,
) => Promise<FetchedResource>;

export interface ResourceFetcherOptions {
  /** Non-public IP addresses or CIDR ranges that may be fetched. */
  allowedIps: string[];
  /** Replaces both default timeouts. It covers redirects and the body. */
  timeoutMs?: number;
}

const MEBIBYTE = 1024 * 1024;
const MAX_REDIRECTS = 5;
const USER_AGENT = 'Mozilla/5.0 (compatible; Lovage/1.0; recipe import)';

// The two timeouts total 12 s, inside the app's 15 s request timeout.
const LIMITS = {
  page: {
    timeoutMs: 8000,
    maxBytes: 5 * MEBIBYTE,
    accept: 'text/html,application/xhtml+xml',
    contentType: /^(?:text\/html|application\/xhtml\+xml)\b/i,
  },
  image: {
    timeoutMs: 4000,
    maxBytes: 10 * MEBIBYTE,
    accept: 'image/webp,image/jpeg,image/png',
    // SVG is excluded because it is a document that can reference other files.
    contentType:
      /^(?:image\/(?:p?jpe?g|png|webp|gif|avif)|\w+\/octet-stream)\b/i,
  },
};

function assertWebUrl(url: string): void {
  const parsed = URL.canParse(url) ? new URL(url) : null;
  const isWebUrl =
    parsed?.protocol === 'http:' || parsed?.protocol === 'https:';
  if (!isWebUrl || parsed.username || parsed.password) {
    throw new FetchFailure('blocked_address');
  }
}

function assertSuccessStatus(status: number): void {
  if (status === 404 || status === 410) {
    throw new FetchFailure('not_found');
  }
  // Bot checks answer 503 as well as 403 and 429.
  if ((status >= 400 && status < 500) || status === 503) {
    throw new FetchFailure('refused');
  }
  if (status >= 300) {
    throw new FetchFailure('unreachable');
  }
}

/** `stream` is already decompressed, so `maxBytes` also stops a zip bomb. */
async function readBody(stream: Readable, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new FetchFailure('too_large');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function getFailureReason(error: unknown): FetchFailureReason {
  if (error instanceof FetchFailure) {
    return error.reason;
  }
  if (!(error instanceof Error)) {
    return 'unreachable';
  }
  // request-filtering-agent's errors have neither a class nor a code.
  return /^DNS lookup .* is not allowed/.test(error.message)
    ? 'blocked_address'
    : getFailureReason(error.cause);
}

/**
 * Creates a fetcher for user-supplied URLs. Its agents check the resolved IP
 * address of every connection, so redirects and DNS rebinding are covered.
 */
export function createResourceFetcher({
  allowedIps,
  timeoutMs,
}: ResourceFetcherOptions): ResourceFetcher {
  const agentOptions = { allowIPAddressList: allowedIps };
  const client = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // A proxy would resolve the host itself, out of the agents' sight.
    proxy: false,
    maxRedirects: MAX_REDIRECTS,
    responseType: 'stream',
    validateStatus: null,
  });

  return async function fetchResource(url, kind) {
    const limits = LIMITS[kind];
    const signal = AbortSignal.timeout(timeoutMs ?? limits.timeoutMs);
    let finalUrl = url;
    let response;
    try {
      assertWebUrl(url);
      response = await client.get<Readable>(url, {
        signal,
        headers: { Accept: limits.accept, 'User-Agent': USER_AGENT },
        beforeRedirect: ({ href }) => {
          assertWebUrl(href);
          finalUrl = href;
        },
      });
      assertSuccessStatus(response.status);
      const contentType = response.headers['content-type']?.toString();
      if (contentType && !limits.contentType.test(contentType)) {
        throw new FetchFailure('wrong_type');
      }
      const stream = addAbortSignal(signal, response.data);
      const body = await readBody(stream, limits.maxBytes);
      return { body, contentType, finalUrl };
    } catch (cause) {
      const reason = signal.aborted ? 'timeout' : getFailureReason(cause);
      // Closes the connection of a response that was rejected unread.
      response?.data.destroy();
      response?.request.destroy();
      throw new FetchFailure(reason, { cause });
    }
  };
}

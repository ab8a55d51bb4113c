import type { Photo } from '@qaris/contract';
import { HOUR } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Keyring } from '../../core/keyring';

const FILE_NAME =
  /(?:^|\/media\/)([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(?:jpg|webp)(?:\?.*)?$/;
/** A signed link lasts one to two of these. It stays the same within one, so phones can cache it. */
const SIGNING_PERIOD = 6 * HOUR;

export function fileNames(uploadId: string): { full: string; thumbnail: string } {
  return { full: `${uploadId}.jpg`, thumbnail: `${uploadId}.webp` };
}

export function uploadIdIn(urlOrFileName: string): string | undefined {
  return FILE_NAME.exec(urlOrFileName)?.[1];
}

/** Records hold upload ids, and addresses are made on the way out, so the server can move. */
export class MediaLinks {
  constructor(
    private readonly publicUrl: string,
    private readonly keyring: Keyring,
    private readonly clock: Clock,
  ) {}

  /** These work while the upload is on a listing or a profile. */
  lasting(uploadId: string, query = ''): Photo {
    const { full, thumbnail } = fileNames(uploadId);
    return {
      url: `${this.publicUrl}/media/${full}${query}`,
      thumbnailUrl: `${this.publicUrl}/media/${thumbnail}${query}`,
    };
  }

  signed(uploadId: string): Photo {
    const expires =
      (Math.floor(Date.parse(this.clock.now()) / SIGNING_PERIOD) + 2) * SIGNING_PERIOD;
    const signature = this.keyring.sign('media-link', `${uploadId}:${expires}`);
    return this.lasting(uploadId, `?expires=${expires}&signature=${signature}`);
  }

  isSigned(uploadId: string, { expires, signature }: Record<string, unknown>): boolean {
    return (
      Number(expires) > Date.parse(this.clock.now()) &&
      this.keyring.verify('media-link', `${uploadId}:${Number(expires)}`, String(signature))
    );
  }
}

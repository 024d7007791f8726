import sharp from 'sharp';
import { createImageDataUri } from '@/device/native/imageDataUri';
import { MAX_IMAGE_BASE64_LENGTH } from '@/device/native/imageLimits';

async function encodeImage(format: 'jpeg' | 'png' | 'gif'): Promise<string> {
  const image = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'green' },
  })
    .toFormat(format)
    .toBuffer();
  return image.toString('base64');
}

it.each(['jpeg', 'png'] as const)(
  'detects %s from the image data',
  async format => {
    const base64 = await encodeImage(format);

    expect(createImageDataUri(base64)).toBe(
      `data:image/${format};base64,${base64}`,
    );
  },
);

it('rejects another image format', async () => {
  const base64 = await encodeImage('gif');

  expect(() => createImageDataUri(base64)).toThrow('neither JPEG nor PNG');
});

it('rejects an image above the size limit', async () => {
  const base64 = await encodeImage('png');
  const oversized = base64.padEnd(MAX_IMAGE_BASE64_LENGTH + 1, 'A');

  expect(() => createImageDataUri(oversized)).toThrow('exceeds');
});

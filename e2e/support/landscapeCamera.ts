import type { AppDriver } from './appDriver';

/** Points the webcam at drawn hills, in a picture of 1200 × 1600 px. */
export function showLandscape({ page }: Pick<AppDriver, 'page'>): Promise<void> {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
    const context = canvas.getContext('2d')!;
    const sky = context.createLinearGradient(0, 0, 0, 800);
    sky.addColorStop(0, '#6fa8dc');
    sky.addColorStop(1, '#e3eef5');
    context.fillStyle = sky;
    context.fillRect(0, 0, canvas.width, canvas.height);
    ['#93a7b5', '#6f8a74', '#5b7748', '#486234'].forEach((color, index) => {
      context.fillStyle = color;
      context.beginPath();
      context.moveTo(0, canvas.height);
      for (let x = 0; x <= canvas.width; x += 10) {
        context.lineTo(x, 730 + index * 150 + 55 * Math.sin(x / 190 + index * 2) + 14 * Math.sin(x / 53 + index));
      }
      context.lineTo(canvas.width, canvas.height);
      context.fill();
    });
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    // A canvas stream carries a frame only after something has been drawn.
    setInterval(() => context.fillRect(0, canvas.height - 1, 1, 1), 200);
  });
}

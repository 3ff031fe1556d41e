// Lets one page's camera look at the QR code on another page.

/** For `openApp`'s `beforeLoad`: the page's camera films a canvas. */
export const giveCamera = page =>
  page.addInitScript(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, {width: 640, height: 480});
    window.cameraView = canvas.getContext('2d');
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  });

/** One frame: the code as `shown` draws it at this moment, a little askew. */
export const film = async (shown, filming) => {
  const clip = await shown.locator('[role=img]:has(svg)').boundingBox();
  const picture = await shown.screenshot({clip});
  await filming.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const view = window.cameraView;
    view.reset();
    view.fillRect(0, 0, 640, 480);
    view.rotate(0.05);
    view.drawImage(image, 120, 10, 440, 440);
  }, picture.toString('base64'));
};

import { toBase64 } from '@exodus/bytes/base64.js';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };
const JPG_QUALITY = 0.95;
const CSS_URL_PATTERN = /url\("([^"]+)"\)/;

async function inlineFontFace({ cssText }) {
  const [, url] = cssText.match(CSS_URL_PATTERN);
  const response = await fetch(url);
  const base64 = toBase64(new Uint8Array(await response.arrayBuffer()));
  return cssText.replace(url, `data:font/ttf;base64,${base64}`);
}

// An SVG that is loaded as an image cannot use the fonts of the page.
async function createFontStyle() {
  const fontFaces = [...document.styleSheets]
    .flatMap(styleSheet => [...styleSheet.cssRules])
    .filter(rule => rule instanceof CSSFontFaceRule);
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  style.append(...(await Promise.all(fontFaces.map(inlineFontFace))));
  return style;
}

async function loadSvgImage(svg) {
  const copy = svg.cloneNode(true);
  copy.setAttribute('width', svg.clientWidth);
  copy.setAttribute('height', svg.clientHeight);
  copy.prepend(await createFontStyle());

  const markup = new XMLSerializer().serializeToString(copy);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  return image;
}

/** Encodes the `svg` element on white, at the pixel ratio of the screen. */
export async function rasterizeSvg(svg, format) {
  const image = await loadSvgImage(svg);
  const width = Math.round(image.width * devicePixelRatio);
  const height = Math.round(image.height * devicePixelRatio);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({
    type: MIME_TYPES[format],
    quality: JPG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}

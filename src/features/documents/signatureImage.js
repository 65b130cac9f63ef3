import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { FIXED_COLORS } from '../../styles/palette';
import { FONT_ASSETS, FONTS } from '../../styles/typography';

export const STROKE_WIDTH = 2.5;
const PIXELS_PER_POINT = 2;
const TYPED_NAME_FONT_SIZE = 30;
const TYPED_NAME_MAX_WIDTH = 320;
// The fonts of iOS and Android come first, because Figtree lacks letters of some names ("Phương").
const TYPED_NAME_FONT_FAMILIES = ['Helvetica Neue', 'sans-serif', FONTS.medium];

/** Returns, as a base64 PNG, what `drawContent(canvas)` draws on white. Sizes are in points. */
function renderPng({ width, height }, drawContent) {
  const surface = Skia.Surface.Make(
    Math.ceil(width * PIXELS_PER_POINT),
    Math.ceil(height * PIXELS_PER_POINT),
  );
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(FIXED_COLORS.white));
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  drawContent(canvas);
  return surface.makeImageSnapshot().encodeToBase64();
}

function renderDrawing({ svgPath, width, height }) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(FIXED_COLORS.ink));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const path = Skia.Path.MakeFromSVGString(svgPath);
  return renderPng({ width, height }, (canvas) => canvas.drawPath(path, paint));
}

async function loadFontProvider(fontFamily) {
  const [asset] = await Asset.loadAsync(FONT_ASSETS[fontFamily]);
  const fontData = await Skia.Data.fromURI(asset.localUri);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), fontFamily);
  return fontProvider;
}

// A paragraph wraps a long name, and finds a font for any script that the phone can display.
async function renderTypedName(typedName) {
  const paragraph = Skia.ParagraphBuilder.Make({}, await loadFontProvider(FONTS.medium))
    .pushStyle({
      color: Skia.Color(FIXED_COLORS.ink),
      fontFamilies: TYPED_NAME_FONT_FAMILIES,
      fontSize: TYPED_NAME_FONT_SIZE,
    })
    .addText(typedName.trim())
    .build();
  paragraph.layout(TYPED_NAME_MAX_WIDTH);

  const size = { width: TYPED_NAME_MAX_WIDTH, height: paragraph.getHeight() };
  return renderPng(size, (canvas) => paragraph.paint(canvas, 0, 0));
}

/** Returns the value of a SignatureField as a base64 PNG. */
export async function renderSignatureImage({ isTyped, typedName, drawing }) {
  return isTyped ? renderTypedName(typedName) : renderDrawing(drawing);
}

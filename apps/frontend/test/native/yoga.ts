import { StyleSheet } from 'react-native';
import { Align, Errata, FlexDirection, loadYoga, Overflow, PositionType, Wrap } from 'yoga-layout/load';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.5;

const ALIGNMENTS = {
  'flex-start': Align.FlexStart,
  'flex-end': Align.FlexEnd,
  center: Align.Center,
  stretch: Align.Stretch,
};

const yogaLoaded = loadYoga();

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

/** Applies the properties of `style` that decide whether a box stretches. Spacing does not. */
function applyStyle(node, style) {
  node.setFlex(style.flex);
  node.setFlexGrow(style.flexGrow);
  node.setFlexShrink(style.flexShrink);
  node.setWidth(style.width);
  node.setHeight(style.height);
  node.setMaxWidth(style.maxWidth);
  node.setAlignItems(ALIGNMENTS[style.alignItems] ?? Align.Stretch);
  node.setAlignSelf(ALIGNMENTS[style.alignSelf] ?? Align.Auto);
  if (style.flexDirection === 'row') node.setFlexDirection(FlexDirection.Row);
  if (style.flexWrap?.startsWith('wrap')) node.setFlexWrap(Wrap.Wrap);
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
}

function measureText(text, { fontSize, lineHeight }, maxWidth) {
  const lineWidth = text.length * fontSize * CHARACTER_WIDTH;
  const width = Number.isNaN(maxWidth) ? lineWidth : Math.min(lineWidth, maxWidth);
  return { width, height: Math.ceil(lineWidth / Math.max(width, 1)) * lineHeight };
}

/** Lays `tree` out with the given `errata`, and returns the size of each Text in it. */
function computeTextSizes(yoga, tree, errata) {
  const config = yoga.Config.create();
  config.setErrata(errata);
  // Without rounding to pixels, a size does not depend on the position.
  config.setPointScaleFactor(0);
  const texts = [];

  function buildNode(element, style = StyleSheet.flatten(element.props.style) ?? {}) {
    const node = yoga.Node.create(config);
    applyStyle(node, style);
    if (element.type === 'Text') {
      const text = getText(element);
      node.setMeasureFunc((maxWidth) => measureText(text, style, maxWidth));
      texts.push({ text, node });
    } else if (element.type === 'RCTScrollView') {
      node.setOverflow(Overflow.Scroll);
      node.insertChild(
        buildNode(element.children[0], StyleSheet.flatten(element.props.contentContainerStyle)),
        0,
      );
    } else {
      element.children?.forEach((child, index) => node.insertChild(buildNode(child), index));
    }
    return node;
  }

  const root = buildNode(tree);
  root.calculateLayout(SCREEN_WIDTH, SCREEN_HEIGHT);
  const sizes = texts.map(({ text, node }) => ({
    text,
    size: `${Math.round(node.getComputedWidth())}x${Math.round(node.getComputedHeight())}`,
  }));
  root.freeRecursive();
  config.free();
  return sizes;
}

/**
 * React Native runs Yoga with the `StretchFlexBasis` erratum: a box sized by its content takes all available
 * space if a child has `flexGrow`, which no browser does. Returns the texts of `tree` that this resizes.
 */
export async function findStretchedTexts(tree) {
  const yoga = await yogaLoaded;
  const expected = computeTextSizes(yoga, tree, Errata.All & ~Errata.StretchFlexBasis);
  return computeTextSizes(yoga, tree, Errata.All)
    .map((actual, index) => ({ ...actual, expectedSize: expected[index].size }))
    .filter(({ size, expectedSize }) => size !== expectedSize);
}

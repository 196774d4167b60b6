import { buildRectanglePath } from '../../../shapes/paths';
import { drawPath } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel, wrapText } from '../../../text/wrapText';
import { drawBlocks, measureBlocks } from './parts';

const MIN_WIDTH = 132;
const MIN_HEADER_HEIGHT = 36;
const PADDING_X = 10;
const PADDING_Y = 6;
const MEMBER_STYLE = { maxWidth: 280, font: 'regular', fontSize: 13 };
const KEYWORD_STYLE = { maxWidth: 200, font: 'regular', fontSize: 12 };

/** Encloses `text` in guillemets, whether or not the user typed them or their ASCII form. */
function formatStereotype(text = '') {
  const name = text.replace(/^[\s«<]+|[\s»>]+$/g, '');
  return name && `«${name}»`;
}

/** A classifier has a header, and one compartment for each of the built-in lists `compartmentKeys`. */
function createClassifierShape({ keyword, compartmentKeys, symbolPath }) {
  return {
    symbolSize: { width: 38, height: 34 },
    measure(content) {
      const { builtIn } = content.object;
      const isAbstract = !keyword && builtIn.isAbstract;
      const header = [
        wrapText(
          formatStereotype(keyword ?? builtIn.stereotype),
          KEYWORD_STYLE,
        ),
        wrapLabel(content, {
          maxWidth: 200,
          font: isAbstract ? 'italic' : 'bold',
        }),
        // Italics alone would be ambiguous, since they also mark a missing translation.
        wrapText(isAbstract ? '{abstract}' : '', KEYWORD_STYLE),
      ];
      const headerHeight = Math.max(
        MIN_HEADER_HEIGHT,
        measureBlocks(header).height + 2 * PADDING_Y,
      );
      let bottom = headerHeight;
      const compartments = compartmentKeys.map(key => {
        const blocks = (builtIn[key] ?? []).map(line =>
          wrapText(line, MEMBER_STYLE),
        );
        const height = measureBlocks(blocks).height + 2 * PADDING_Y;
        bottom += height;
        return { blocks, y: bottom - height, height };
      });
      const allBlocks = header.concat(
        compartments.flatMap(({ blocks }) => blocks),
      );
      return {
        width: roundUpToEven(
          Math.max(MIN_WIDTH, measureBlocks(allBlocks).width + 2 * PADDING_X),
        ),
        height: roundUpToEven(bottom),
        header,
        headerHeight,
        compartments,
      };
    },
    draw(size, { header, headerHeight, compartments }, { fill, stroke }) {
      const { width } = size;
      const headerSize = { width, height: headerHeight };
      const dividers = compartments.map(({ y }) => `M0 ${y}h${width}`).join('');
      return [
        drawPath(buildRectanglePath(size), { fill: 'white.fill' }),
        drawPath(buildRectanglePath(headerSize), { fill }),
        drawPath(buildRectanglePath(size) + dividers, { stroke }),
        ...drawBlocks(header, headerSize, 'middle'),
        ...compartments.flatMap(({ blocks, y, height }) =>
          drawBlocks(
            blocks,
            { x: PADDING_X, y, width: width - 2 * PADDING_X, height },
            'start',
          ),
        ),
      ];
    },
    drawSymbol: (size, { fill, stroke }) => [
      drawPath(buildRectanglePath(size), { fill: 'white.fill', stroke }),
      drawPath(buildRectanglePath({ ...size, height: 13 }), { fill, stroke }),
      drawPath(symbolPath, { stroke }),
    ],
  };
}

export const classShape = createClassifierShape({
  compartmentKeys: ['attributes', 'operations'],
  symbolPath: 'M0 23.5h38',
});

export const interfaceShape = createClassifierShape({
  keyword: 'interface',
  compartmentKeys: ['operations'],
  symbolPath:
    'M12 4l-2.5 2.5l2.5 2.5M16 4l-2.5 2.5l2.5 2.5M22 4l2.5 2.5l-2.5 2.5M26 4l2.5 2.5l-2.5 2.5',
});

export const enumerationShape = createClassifierShape({
  keyword: 'enumeration',
  compartmentKeys: ['literals'],
  symbolPath: 'M6 18.5h1m4 0h16M6 23.5h1m4 0h20M6 28.5h1m4 0h13',
});

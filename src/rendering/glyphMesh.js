import { BufferAttribute, InstancedBufferAttribute, InstancedBufferGeometry } from 'three';
import { getMarkStrokes, getTextStrokes, GLYPH_STROKE_WIDTH } from './glyphs';
import {
  createShaderMesh,
  packColor,
  replaceGeometry,
  writeAttribute,
  writeGroupIndices,
} from './meshes';
import { applyRotation, invertRotation } from './quaternions';
import { GLYPH_VERTEX_SHADER } from './shaders';
import { getGlyphColor, getLetteredColor } from './stickerColors';
import { appendStroke, createVertexList } from './strokes';

const NO_GLYPH_ID = 0;
const MARK_GLYPH_ID = 1;
const FIRST_LETTER_GLYPH_ID = 2;
const FALLBACK_UP_WEIGHT = 0.01;

function createGlyphVertices(letters) {
  const vertices = createVertexList();
  const appendGlyph = (strokes, glyphId) =>
    strokes.forEach((stroke) => appendStroke(vertices, stroke, GLYPH_STROKE_WIDTH, glyphId));
  appendGlyph(getMarkStrokes(), MARK_GLYPH_ID);
  letters.forEach((text, index) =>
    appendGlyph(getTextStrokes(text), FIRST_LETTER_GLYPH_ID + index),
  );
  return new Float32Array(vertices.values);
}

function createEmptyGeometry(glyphVertices, stickerCount) {
  const createFloatAttribute = (size) =>
    new InstancedBufferAttribute(new Float32Array(size * stickerCount), size);
  const geometry = new InstancedBufferGeometry()
    .setAttribute('position', new BufferAttribute(glyphVertices, 3))
    .setAttribute('stickerDisc', createFloatAttribute(4))
    .setAttribute('stickerNormal', createFloatAttribute(3))
    .setAttribute('groupIndex', createFloatAttribute(1))
    .setAttribute('glyphIds', createFloatAttribute(2))
    .setAttribute(
      'glyphColor',
      new InstancedBufferAttribute(new Uint8Array(4 * stickerCount), 4, true),
    );
  geometry.instanceCount = stickerCount;
  return geometry;
}

function findLargestComponent(vector, excludedIndex) {
  const sizes = vector.map((value, index) => (index === excludedIndex ? -1 : Math.abs(value)));
  return sizes.indexOf(Math.max(...sizes));
}

/**
 * Returns the puzzle axis nearest to the screen's up, so letters stay upright during and after a
 * turn. A small part of the axis that points away orients the letters on the top face.
 */
function getGlyphUp(orientation) {
  const up = applyRotation(invertRotation(orientation), [0, 1, 0]);
  const away = applyRotation(invertRotation(orientation), [0, 0, -1]);
  const upIndex = findLargestComponent(up);
  const awayIndex = findLargestComponent(away, upIndex);
  const glyphUp = [0, 0, 0];
  glyphUp[upIndex] = Math.sign(up[upIndex]);
  glyphUp[awayIndex] = Math.sign(away[awayIndex]) * FALLBACK_UP_WEIGHT;
  return glyphUp;
}

/** Creates the mesh of the letters and marks on stickers, drawn in one instanced call. */
export function createGlyphMesh(sharedUniforms, { palette, showLetters }) {
  const uniforms = { ...sharedUniforms, glyphUp: { value: [0, 1, 0] } };
  const mesh = createShaderMesh({ uniforms, vertexShader: GLYPH_VERTEX_SHADER });
  const letteredCodes = showLetters ? Object.keys(palette) : [];
  const glyphVertices = createGlyphVertices(letteredCodes.map((code) => palette[code].letter));
  const glyphColorsByHex = {};
  let meshData;

  return {
    mesh,

    setMeshData(nextMeshData) {
      const { stickers } = nextMeshData;
      if (stickers.length !== meshData?.stickers.length) {
        replaceGeometry(mesh, createEmptyGeometry(glyphVertices, stickers.length));
      }
      meshData = nextMeshData;
      const discs = [];
      const normals = [];
      for (const { sticker, center, inradius } of stickers) {
        discs.push(center[0], center[1], center[2], inradius);
        normals.push(sticker.normal[0], sticker.normal[1], sticker.normal[2]);
      }
      writeAttribute(mesh.geometry.attributes.stickerDisc, discs);
      writeAttribute(mesh.geometry.attributes.stickerNormal, normals);
    },

    setGlyphs({ codes, stickerHexes, markedIndices }) {
      const markedSet = new Set(markedIndices);
      mesh.visible = showLetters || markedSet.size > 0;
      if (!mesh.visible) return;

      const { glyphIds, glyphColor } = mesh.geometry.attributes;
      const packedColors = new Uint32Array(glyphColor.array.buffer);
      meshData.stickers.forEach(({ sticker }, index) => {
        const code = codes[sticker.index];
        const hex = stickerHexes[index];
        const letterIndex = getLetteredColor(palette, code, hex) ? letteredCodes.indexOf(code) : -1;
        glyphColorsByHex[hex] ??= packColor(getGlyphColor(hex));
        packedColors[index] = glyphColorsByHex[hex];
        glyphIds.array[2 * index] =
          letterIndex === -1 ? NO_GLYPH_ID : FIRST_LETTER_GLYPH_ID + letterIndex;
        glyphIds.array[2 * index + 1] = markedSet.has(sticker.index) ? MARK_GLYPH_ID : NO_GLYPH_ID;
      });
      glyphIds.needsUpdate = true;
      glyphColor.needsUpdate = true;
    },

    setMotions(motions) {
      writeGroupIndices(mesh.geometry.attributes.groupIndex, motions, (pieceIndex) => {
        const { firstSticker, endSticker } = meshData.pieces[pieceIndex];
        return [firstSticker, endSticker];
      });
    },

    setOrientation(orientation) {
      uniforms.glyphUp.value = getGlyphUp(orientation);
    },
  };
}

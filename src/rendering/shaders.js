import { CAMERA_DISTANCE, FOCAL_RATIO } from './projection';
import { METAL_AMBIENT_SHADE, METAL_LIGHT } from './stickerColors';

/** The number of rigid groups in one frame, including group 0, the pieces at rest. */
export const MAX_GROUP_COUNT = 32;

// The same transform as motions.js and projection.js, for a square viewport.
const TRANSFORM_CHUNK = /* glsl */ `
  uniform vec4 groupRotations[${MAX_GROUP_COUNT}];
  uniform vec3 groupTranslations[${MAX_GROUP_COUNT}];
  uniform vec4 orientation;
  uniform float radius;
  attribute float groupIndex;

  vec3 applyRotation(vec4 rotation, vec3 vector) {
    return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
  }

  vec3 moveDirection(vec3 direction) {
    return applyRotation(groupRotations[int(groupIndex)], direction);
  }

  vec3 movePoint(vec3 point) {
    return moveDirection(point) + groupTranslations[int(groupIndex)];
  }

  vec4 projectPoint(vec3 point) {
    vec3 viewPoint = applyRotation(orientation, point) / radius;
    return vec4(
      viewPoint.xy * ${(2 * FOCAL_RATIO).toFixed(6)},
      -2.0 * viewPoint.z,
      ${CAMERA_DISTANCE.toFixed(6)} - viewPoint.z
    );
  }
`;

// Colours are sRGB from palette to screen, so a sticker that faces the viewer matches exactly.
export const PUZZLE_VERTEX_SHADER = /* glsl */ `
  ${TRANSFORM_CHUNK}
  uniform vec3 bodyColor;
  uniform float metalness; // 1 shades the stickers, so that a one-colour puzzle shows its shape.
  attribute vec4 stickerColor; // Alpha is 0 on the body.
  varying vec3 fillColor;

  void main() {
    vec3 viewNormal = applyRotation(orientation, moveDirection(normal));
    vec3 point = movePoint(position);
    vec3 light = vec3(${METAL_LIGHT.join(', ')});
    float sheen = 0.2 * dot(applyRotation(orientation, point), light) / radius - 0.03;
    float metalShade =
      mix(${METAL_AMBIENT_SHADE}, 1.0, max(dot(viewNormal, light), 0.0)) + sheen;
    float matteShade = mix(0.88, 1.0, smoothstep(0.05, 0.38, viewNormal.z));
    float stickerShade = mix(matteShade, metalShade, metalness);
    float bodyHighlight =
      mix(0.06, 0.16, metalness) * max(dot(viewNormal, vec3(0.2, 0.95, 0.2)), 0.0);
    fillColor = mix(bodyColor + bodyHighlight, stickerColor.rgb * stickerShade, stickerColor.a);
    gl_Position = projectPoint(point);
  }
`;

// Each sticker is an instance of every glyph; the glyphs that it does not show collapse to a point.
export const GLYPH_VERTEX_SHADER = /* glsl */ `
  ${TRANSFORM_CHUNK}
  uniform vec3 glyphUp;
  attribute vec4 stickerDisc; // Centre and inradius.
  attribute vec3 stickerNormal;
  attribute vec2 glyphIds; // Letter and mark. position.z is the id of this vertex's glyph.
  attribute vec4 glyphColor;
  varying vec3 fillColor;

  void main() {
    bool isShown = position.z == glyphIds.x || position.z == glyphIds.y;
    vec3 outward = moveDirection(stickerNormal);
    vec3 right = normalize(cross(glyphUp, outward));
    vec3 offset = isShown ? position.x * right + position.y * cross(outward, right) : vec3(0.0);
    fillColor = glyphColor.rgb;
    gl_Position = projectPoint(
      movePoint(stickerDisc.xyz) + offset * stickerDisc.w + outward * radius * 0.001
    );
  }
`;

// position.xy is in the unit square, y down; position.z is 0 on the outline and 1 on the fill.
export const ARROW_VERTEX_SHADER = /* glsl */ `
  varying vec3 fillColor;

  void main() {
    fillColor = mix(vec3(1.0), vec3(0.122, 0.141, 0.188), position.z);
    gl_Position = vec4(2.0 * position.x - 1.0, 1.0 - 2.0 * position.y, 0.0, 1.0);
  }
`;

export const FILL_FRAGMENT_SHADER = /* glsl */ `
  varying vec3 fillColor;

  void main() {
    gl_FragColor = vec4(fillColor, 1.0);
  }
`;

export const COPY_VERTEX_SHADER = /* glsl */ `
  varying vec2 imagePoint;

  void main() {
    imagePoint = uv;
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

export const COPY_FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D image;
  varying vec2 imagePoint;

  void main() {
    gl_FragColor = texture2D(image, imagePoint);
  }
`;

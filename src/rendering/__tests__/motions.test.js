import { getMotionTransform, transformPoint } from '../motions';

const matchVector = (vector) => vector.map((component) => expect.closeTo(component, 9));

it('rotates about an origin', () => {
  const motion = { rotations: [{ axis: [0, 0, 1], angle: Math.PI, origin: [1, 0, 0] }] };

  const point = transformPoint(getMotionTransform(motion, 0.5), [2, 0, 0]);

  expect(point).toEqual(matchVector([1, 1, 0]));
});

it('applies compound rotations in order', () => {
  const rotations = [
    { axis: [0, 0, 1], angle: Math.PI / 2, origin: [1, 0, 0] },
    { axis: [1, 0, 0], angle: Math.PI / 2 },
  ];

  const point = transformPoint(getMotionTransform({ rotations }, 1), [2, 0, 0]);

  expect(point).toEqual(matchVector([1, 0, 1]));
});

import fc from 'fast-check';
import {CLUB_IDS} from '@/constants/clubs';
import {cameraReducer, DEFAULT_ORBIT, rotateCamera} from '@/data/redux/camera';
import {projectPoint, toWorldPoint} from '@/scenes/simulator/range/camera';
import {computeFraming} from '@/scenes/simulator/range/framing';
import {layOutMarkers} from '@/scenes/simulator/range/markers/layout';
import {areBoxesOverlapping} from '@/utils/boxes';
import {assertProperty, inputsArbitrary} from '../../../support/arbitraries';
import {createShot} from '../../../support/shots';

const SIZE = {width: 364, height: 191};

const orbitArbitrary = fc
  .record({
    yawDeg: fc.integer({min: -360, max: 360}),
    pitchDeg: fc.integer({min: -100, max: 100}),
  })
  .map(change => cameraReducer(DEFAULT_ORBIT, rotateCamera(change)));

function frameShot(
  inputs,
  orbit = DEFAULT_ORBIT,
  units = 'imperial',
  ghost = null,
) {
  const shot = createShot(inputs);
  const {camera, markers} = computeFraming(
    {shot, ghost, units, size: SIZE},
    orbit,
  );
  return {
    shot,
    camera,
    markers,
    labels: layOutMarkers(markers, shot, ghost, camera),
    projectFlightPoint: point => projectPoint(camera, toWorldPoint(point)),
  };
}

it('keeps every flight inside the frustum from every orbit', () => {
  assertProperty(
    inputsArbitrary,
    fc.oneof(fc.constant(DEFAULT_ORBIT), orbitArbitrary),
    (inputs, orbit) => {
      const {shot, camera} = frameShot(inputs, orbit);

      const deviceCoordinates = shot.result.points.flatMap(point =>
        toWorldPoint(point).project(camera.perspectiveCamera).toArray(),
      );

      expect(Math.max(...deviceCoordinates.map(Math.abs))).toBeLessThan(1);
    },
  );
});

it('keeps the landing point in view at the maximum zoom', () => {
  assertProperty(inputsArbitrary, orbitArbitrary, (inputs, orbit) => {
    const {shot, camera} = frameShot(inputs, {...orbit, zoom: 3});

    const {x, y} = toWorldPoint(shot.result.landingPoint).project(
      camera.perspectiveCamera,
    );

    expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(1);
  });
});

it('keeps the camera above the ground', () => {
  assertProperty(inputsArbitrary, orbitArbitrary, (inputs, orbit) => {
    expect(
      frameShot(inputs, orbit).camera.perspectiveCamera.position.y,
    ).toBeGreaterThan(0);
  });
});

it('never overlaps two marker labels', () => {
  assertProperty(inputsArbitrary, orbitArbitrary, (inputs, orbit) => {
    const {labels} = frameShot(inputs, orbit);

    const overlappingLabels = labels.filter(first =>
      labels.some(
        second => first !== second && areBoxesOverlapping(first, second, 0),
      ),
    );

    expect(overlappingLabels).toEqual([]);
  });
});

it.each(CLUB_IDS)(
  'labels every marker of the %s preset beside a Driver ghost from the default orbit',
  clubId => {
    const {markers, labels} = frameShot(
      {clubId},
      DEFAULT_ORBIT,
      'imperial',
      createShot(),
    );

    expect(labels.map(label => label.text)).toEqual(
      markers.map(marker => marker.label),
    );
  },
);

it.each([
  ['driver', 'imperial', ['50 yd', '100', '150', '200', '250']],
  ['sw', 'imperial', ['25 yd', '50', '75']],
  ['5i', 'metric', ['50 m', '100', '150']],
])(
  'creates markers for the %s in %s units',
  (clubId, units, expectedLabels) => {
    expect(
      frameShot({clubId}, DEFAULT_ORBIT, units).markers.map(
        marker => marker.label,
      ),
    ).toEqual(expectedLabels);
  },
);

it.each([
  ['right', 1],
  ['left', -1],
])(
  "projects a %s-hander's slice to that side of the target line",
  (handedness, expectedSign) => {
    const {shot, projectFlightPoint} = frameShot({faceDeg: 8, handedness});
    const {landingPoint} = shot.result;

    const offsetX =
      projectFlightPoint(landingPoint).x -
      projectFlightPoint({...landingPoint, y: 0}).x;

    expect(Math.sign(offsetX)).toBe(expectedSign);
  },
);

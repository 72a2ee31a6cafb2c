import {act, create} from '@react-three/test-renderer';
import {createStore} from 'zustand';
import {CLUB_IDS} from '@/constants/clubs';
import {DEFAULT_ORBIT} from '@/data/redux/camera';
import {toWorldPoint} from '@/scenes/simulator/range/camera';
import {computeFraming} from '@/scenes/simulator/range/framing';
import {RangeScene} from '@/scenes/simulator/range/objects';
import {createShot} from '../../../support/shots';

const SLICE = createShot({faceDeg: 8});

function createSceneState(shot, ghost = null, flightProgress = 1) {
  const framing = computeFraming(
    {shot, ghost, units: 'imperial', size: {width: 364, height: 191}},
    DEFAULT_ORBIT,
  );
  return {...framing, shot, ghost, flightProgress};
}

/** Mounts the scene and draws one frame; the arguments, and those of drawFrame, are those of createSceneState. */
async function renderScene(...stateArguments) {
  const store = createStore(() => createSceneState(...stateArguments));
  const {scene, advanceFrames} = await create(<RangeScene store={store} />, {
    gl: {render() {}, setSize() {}, setPixelRatio() {}},
  });
  await advanceFrames(1, 0);

  return {
    scene,
    async drawFrame(...nextArguments) {
      await act(async () => store.setState(createSceneState(...nextArguments)));
      await advanceFrames(1, 0);
    },
  };
}

function getMeshes(renderer) {
  return renderer.scene.instance.getObjectsByProperty('isMesh', true);
}

function getMesh(renderer, name) {
  return renderer.scene.instance.getObjectByName(name);
}

it('contains the scenery, the arcs and the tracer, and no ghost by default', async () => {
  const renderer = await renderScene(SLICE);

  expect(new Set(getMeshes(renderer).map(mesh => mesh.name))).toEqual(
    new Set([
      'backdrop',
      'ground',
      'trees',
      'flags',
      'poles',
      'lamps',
      'distanceArcs',
      'shadow',
      'heightFill',
      'tracer',
      'ball',
    ]),
  );
});

it('draws only alternate segments of the ghost', async () => {
  const renderer = await renderScene(SLICE, createShot());
  const {index, attributes} = getMesh(renderer, 'ghost').geometry;
  const verticesPerSection = 4;
  const indicesPerSegment = 6 * (verticesPerSection - 1);

  expect(index.count / indicesPerSegment).toBe(
    attributes.position.count / verticesPerSection / 2,
  );
});

it.each([
  [{clubId: 'sw'}, 3],
  [{clubId: 'lw', loftDeg: 18, ballSpeedMph: 200, spinRpm: 1000}, 14],
])(
  'after a change to %j, draws %d distance arcs',
  async (inputs, expectedCount) => {
    const renderer = await renderScene(SLICE);
    // Ten segments of three quads.
    const indicesPerArc = 10 * 3 * 6;

    await renderer.drawFrame(createShot(inputs));

    expect(
      getMesh(renderer, 'distanceArcs').geometry.drawRange.count /
        indicesPerArc,
    ).toBe(expectedCount);
  },
);

it('moves the tracer and the ball to the landing point of a changed shot', async () => {
  const renderer = await renderScene(createShot());

  await renderer.drawFrame(SLICE);

  const landingPoint = toWorldPoint(SLICE.result.landingPoint);
  const {geometry} = getMesh(renderer, 'tracer');
  geometry.computeBoundingBox();
  expect(geometry.boundingBox.containsPoint(landingPoint)).toBe(true);
  expect(
    getMesh(renderer, 'ball').parent.position.distanceTo(landingPoint),
  ).toBeCloseTo(0);
});

it('positions the ball near its apex at flightProgress 0.5', async () => {
  const renderer = await renderScene(SLICE, null, 0.5);

  expect(getMesh(renderer, 'ball').parent.position.y).toBeCloseTo(
    SLICE.result.apexM,
    0,
  );
});

it('reuses the same geometries over 500 changes', async () => {
  const ghost = createShot();
  const renderer = await renderScene(SLICE, ghost);
  const getGeometryIds = () =>
    getMeshes(renderer).map(mesh => mesh.geometry.id);
  const initialIds = getGeometryIds();

  for (let index = 0; index < 500; index += 1) {
    await renderer.drawFrame(
      createShot({faceDeg: (index % 81) / 2 - 20}),
      ghost,
    );
  }

  expect(getGeometryIds()).toEqual(initialIds);
});

it('leaves no undisposed geometry outside the scene after 500 changes', async () => {
  const renderer = await renderScene(SLICE);
  const undisposedGeometries = new Set();
  const handleDispose = event => undisposedGeometries.delete(event.target);

  for (let index = 0; index < 500; index += 1) {
    const shot = createShot({
      faceDeg: (index % 81) / 2 - 20,
      clubId: CLUB_IDS[index % CLUB_IDS.length],
    });
    await renderer.drawFrame(shot, index % 3 === 0 ? null : SLICE);
    for (const {geometry} of getMeshes(renderer)) {
      undisposedGeometries.add(geometry);
      geometry.addEventListener('dispose', handleDispose);
    }
  }

  expect(undisposedGeometries.size).toBe(getMeshes(renderer).length);
});

import { buildFold } from '../../dev/fakes/posturePresets'

const toSize = ([width, height]) => ({ width, height })
const rotateSize = ({ width, height }) => ({ width: height, height: width })
const OPPOSITE_ORIENTATIONS = { horizontal: 'vertical', vertical: 'horizontal' }

// Window sizes in points. `orientation` is that of the fold at the listed inner size.
const FOLDABLES = [
  {
    name: 'Z Flip 6',
    inner: [360, 880],
    cover: [360, 374],
    orientation: 'horizontal',
    flatModes: ['compact', 'landscape'],
  },
  {
    name: 'Z Flip 7',
    inner: [360, 840],
    cover: [316, 349],
    orientation: 'horizontal',
    flatModes: ['compact', 'landscape'],
  },
  {
    name: 'Razr',
    inner: [412, 1007],
    cover: [469, 474],
    orientation: 'horizontal',
    flatModes: ['compact', 'landscape'],
  },
  { name: 'Z Fold 6', inner: [707, 823], cover: [369, 905], orientation: 'vertical' },
  { name: 'Z Fold 7', inner: [750, 832], cover: [411, 960], orientation: 'vertical' },
  { name: 'Pixel Fold', inner: [841, 701], cover: [411, 797], orientation: 'vertical' },
  { name: 'iPhone Duo', inner: [951, 669], cover: [466, 678], orientation: 'vertical', isIos: true },
]

const RIGID_DEVICES = [
  { name: 'small phone', size: [320, 568], modes: ['compact', 'landscape'] },
  { name: 'phone', size: [390, 844], modes: ['compact', 'landscape'] },
  { name: 'tablet', size: [820, 1180], modes: ['split', 'split'] },
]

function listFoldableCases({ name, inner, cover, orientation, flatModes = ['flat', 'flat'], isIos }, isRotated) {
  const [windowSize, coverSize] = [inner, cover].map(toSize).map(size => (isRotated ? rotateSize(size) : size))
  const foldOrientation = isRotated ? OPPOSITE_ORIENTATIONS[orientation] : orientation
  const fold = isIos ? null : buildFold(foldOrientation, windowSize)
  return [
    {
      name: `${name} half open`,
      windowSize,
      fold,
      hinge: { angle: 100, status: 'partiallyOpen' },
      expectedMode: foldOrientation === 'vertical' ? 'book' : 'tabletop',
    },
    {
      name: `${name} fully open`,
      windowSize,
      fold,
      hinge: { angle: 180, status: 'fullyOpen' },
      expectedMode: flatModes[Number(isRotated)],
    },
    {
      name: `${name} closed`,
      windowSize: coverSize,
      fold: null,
      hinge: { angle: 0, status: isIos ? 'closed' : 'unknown' },
      expectedMode: 'cover',
    },
  ]
}

function createRigidCase({ name, size, modes }, isRotated) {
  const windowSize = isRotated ? rotateSize(toSize(size)) : toSize(size)
  return { name, windowSize, fold: null, hinge: null, expectedMode: modes[Number(isRotated)] }
}

/** Every device in each of its postures and both rotations: `{ name, windowSize, hinge, fold, expectedMode }`. */
export const DEVICE_CASES = [false, true].flatMap(isRotated =>
  [
    ...FOLDABLES.flatMap(device => listFoldableCases(device, isRotated)),
    ...RIGID_DEVICES.map(device => createRigidCase(device, isRotated)),
  ].map(deviceCase => (isRotated ? { ...deviceCase, name: `${deviceCase.name} rotated` } : deviceCase)),
)

const KEY_PREFIX = 'photos/'
// localStorage holds about 5 MB.
const MAX_SIZE_PX = 640

const getUri = fileName => localStorage.getItem(KEY_PREFIX + fileName)

async function saveImage(fileName, source) {
  const image = new Image()
  image.src = typeof source === 'string' ? source : URL.createObjectURL(new Blob([source]))
  await image.decode()
  const scale = Math.min(1, MAX_SIZE_PX / Math.max(image.width, image.height))
  const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) }
  const canvas = Object.assign(document.createElement('canvas'), size)
  canvas.getContext('2d').drawImage(image, 0, 0, size.width, size.height)
  localStorage.setItem(KEY_PREFIX + fileName, canvas.toDataURL('image/jpeg', 0.7))
}

/** Keeps the photos as data URIs in localStorage. */
export const browserPhotoFiles = {
  saveImage,
  getUri,
  readBytes: async fileName =>
    Uint8Array.from(atob(getUri(fileName).split(',')[1]), character => character.charCodeAt(0)),
  async writeBytes(fileName, bytes) {
    const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''))
    localStorage.setItem(KEY_PREFIX + fileName, `data:image/jpeg;base64,${base64}`)
  },
  deleteFile: fileName => localStorage.removeItem(KEY_PREFIX + fileName),
  listFileNames: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
}

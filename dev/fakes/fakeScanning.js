import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { Image } from 'react-native'

import { SAMPLE_PAGE_TEXT } from '../samples/sampleTexts'

const PAGE_LINES = SAMPLE_PAGE_TEXT.split('\n').map(
  (line, index) => `<text x="22" y="${36 + index * 17}">${line}</text>`,
)
const PAGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400" font-family="serif" font-size="13"><rect width="300" height="400" fill="antiquewhite"/>${PAGE_LINES.join('')}</svg>`
const SAMPLE_PAGE_URI = `data:image/svg+xml,${encodeURIComponent(PAGE_SVG)}`

function SamplePagePreview({ ref, style, onReady }) {
  const reportReady = useEffectEvent(onReady)
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PAGE_URI }))
  useEffect(() => reportReady(), [])
  return <Image source={{ uri: SAMPLE_PAGE_URI }} style={style} />
}

/** A camera and a photo library that both show one sample cookbook page. */
export function createFakePhotos(initialPermission = 'undetermined') {
  let permission = initialPermission
  return {
    getCameraPermission: async () => permission,
    requestCameraPermission: async () => (permission = 'granted'),
    pickPhotos: async () => [SAMPLE_PAGE_URI],
    pickPhoto: async () => SAMPLE_PAGE_URI,
    takePhoto: async () => SAMPLE_PAGE_URI,
    deletePickedPhoto: () => {},
    CameraPreview: SamplePagePreview,
  }
}

export const fakeTextRecognizer = { recognizeText: async () => SAMPLE_PAGE_TEXT }

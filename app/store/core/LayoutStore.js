import { computedStruct, observableRef, observableStruct } from 'mobx'

import { resolveLayout } from '../../domain/layout/resolveLayout'
import { subscribeToOptionalService } from './callOptionalService'
import { makeStoreObservable } from './makeStoreObservable'

const MIN_WIDE_WINDOW_WIDTH = 660

export class LayoutStore {
  posture = { hinge: null, fold: null }
  windowSize = { width: 0, height: 0 }
  openSheetCount = 0
  #services

  constructor({ services }) {
    this.#services = services
    makeStoreObservable(this, { posture: observableRef, windowSize: observableStruct, panes: computedStruct })
  }

  startEffects() {
    return [subscribeToOptionalService(() => this.#services.posture.subscribeToPosture(this.setPosture))]
  }

  get panes() {
    return resolveLayout({ ...this.posture, windowSize: this.windowSize })
  }

  get isMeasured() {
    return this.windowSize.width > 0
  }

  get isFolded() {
    return this.panes.mode === 'cover'
  }

  get isWide() {
    return this.windowSize.width >= MIN_WIDE_WINDOW_WIDTH
  }

  get verticalCrease() {
    return this.panes.direction === 'row' ? this.panes.crease : null
  }

  /** In the book posture, bars and sheets start here so that they do not bend around the fold. Otherwise 0. */
  get rightPageOffset() {
    const { mode, crease } = this.panes
    return mode === 'book' ? crease.offset + crease.size : 0
  }

  get hasOpenSheet() {
    return this.openSheetCount > 0
  }

  setPosture(posture) {
    this.posture = posture
  }

  setWindowSize({ width, height }) {
    this.windowSize = { width, height }
  }

  adjustSheetCount(difference) {
    this.openSheetCount += difference
  }
}

import type { PhoneOptions, PreviewPhone } from '../preview/previewPhone';

export interface Camera {
  /** Saves what the phone shows. */
  capture: (name: string) => Promise<void>;
  /** Saves the screen at the height of its scrolling content. */
  captureFullHeight: (name: string) => Promise<void>;
}

/** One launch of the app. Each file in `flows/` exports a list of these as `flows`. */
export interface ScreenshotFlow extends PhoneOptions {
  run: (phone: PreviewPhone & Camera) => Promise<void>;
}

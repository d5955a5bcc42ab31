import { CASE_SCENES } from './case-scenes';
import { FORM_SCENES } from './form-scenes';
import { VISITOR_SCENES } from './visitor-scenes';

export { openScene } from './scene';

/** Every screen, sheet and state of the app. */
export const SCENES = Object.entries({ ...VISITOR_SCENES, ...CASE_SCENES, ...FORM_SCENES });

export const LARGE_GERMAN_TEXT = {
  locale: 'de-DE',
  viewport: { width: 320, height: 568 },
  initialDeviceState: { fontScale: 2 },
};

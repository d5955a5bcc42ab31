import { CodeGenerator } from 'expo/config-plugins';

/** The first statement of application(_:didFinishLaunchingWithOptions:), before React Native starts. */
export const APP_DELEGATE_LAUNCH = /let delegate = ReactNativeDelegate\(\)/;
export const ANDROID_ON_CREATE = /super\.onCreate\(/;

interface Insertion {
  /** Identifies the block, so that a repeated prebuild replaces it. */
  tag: string;
  after: RegExp;
  lines: string[];
}

/** Throws when no line of `source` matches `after`, so that a changed template fails the prebuild. */
export function insertCode(source: string, { tag, after, lines }: Insertion): string {
  const newSrc = lines.map((line) => `    ${line}`).join('\n');
  return CodeGenerator.mergeContents({
    src: source,
    newSrc,
    tag,
    anchor: after,
    offset: 1,
    comment: '    //',
  }).contents;
}

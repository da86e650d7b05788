/** A file in scripts/notices/licenses/, by its SPDX identifier. */
type LicenseId =
  'Apache-2.0' | 'BSD-3-Clause' | 'BSL-1.0' | 'ISC' | 'MIT' | 'MIT-Modern-Variant' | 'Other';

interface NativeLibrary {
  name: string;
  license: LicenseId;
  /** Precedes the licence's text. For `Other` it is the whole notice. */
  attribution: string;
}

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID = 'Copyright The Android Open Source Project';
const SQUARE = 'Copyright Square, Inc.';

/**
 * What CocoaPods, Gradle and Skia's prebuilt binaries add to the app, and the icon font. None has a
 * licence file in node_modules. Compare the list with Podfile.lock and `./gradlew :app:dependencies`
 * when a native dependency changes.
 */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidX (CameraX, Media3, Room)', license: 'Apache-2.0', attribution: ANDROID },
  { name: 'Boost', license: 'BSL-1.0', attribution: 'Copyright the Boost authors' },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    attribution: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  {
    name: 'Expat',
    license: 'MIT',
    attribution:
      'Copyright (c) 1998-2000 Thai Open Source Software Center Ltd and Clark Cooper\n\nCopyright (c) Expat maintainers',
  },
  { name: 'fast_float', license: 'MIT', attribution: 'Copyright (c) 2021 The fast_float authors' },
  { name: 'fbjni', license: 'Apache-2.0', attribution: META },
  {
    name: 'fmt',
    license: 'MIT',
    attribution: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', license: 'Apache-2.0', attribution: META },
  {
    name: 'FreeType',
    license: 'Other',
    attribution:
      'Portions of this software are copyright © The FreeType Project (www.freetype.org). All rights reserved. Used under the FreeType License.',
  },
  { name: 'Fresco', license: 'MIT', attribution: META },
  {
    name: 'glog',
    license: 'BSD-3-Clause',
    attribution: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  { name: 'Guava', license: 'Apache-2.0', attribution: 'Copyright The Guava Authors' },
  {
    name: 'HarfBuzz',
    license: 'MIT-Modern-Variant',
    attribution:
      'Copyright © Google, Inc., Red Hat, Inc., Behdad Esfahbod and the other HarfBuzz contributors.',
  },
  { name: 'Hermes', license: 'MIT', attribution: META },
  {
    name: 'ICU',
    license: 'Other',
    attribution: 'Copyright © Unicode, Inc. Used under the Unicode License.',
  },
  { name: 'libgrapheme', license: 'ISC', attribution: 'Copyright Laslo Hunhold' },
  {
    name: 'Kotlin',
    license: 'Apache-2.0',
    attribution: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors.',
  },
  {
    name: 'libjpeg-turbo',
    license: 'BSD-3-Clause',
    attribution:
      'This software is based in part on the work of the Independent JPEG Group.\n\nCopyright (C) D. R. Commander and Viktor Szathmáry. All rights reserved.',
  },
  {
    name: 'libpng and zlib',
    license: 'Other',
    attribution:
      'libpng is copyright © The PNG Reference Library Authors, and is used under the PNG Reference Library License. zlib is copyright © Jean-loup Gailly and Mark Adler, and is used under the zlib License.',
  },
  {
    name: 'libwebp',
    license: 'BSD-3-Clause',
    attribution: 'Copyright (c) 2010, Google Inc. All rights reserved.',
  },
  { name: 'Material Components for Android', license: 'Apache-2.0', attribution: ANDROID },
  { name: 'Material Design Icons', license: 'Apache-2.0', attribution: 'Copyright Pictogrammers' },
  {
    name: 'ML Kit',
    license: 'Other',
    attribution:
      "On Android, faces are detected on the device by Google's ML Kit, which is not open source. It is used under the ML Kit Terms of Service (developers.google.com/ml-kit/terms).",
  },
  { name: 'OkHttp and Okio', license: 'Apache-2.0', attribution: SQUARE },
  {
    name: 'Skia',
    license: 'BSD-3-Clause',
    attribution: 'Copyright (c) 2011 Google Inc. All rights reserved.',
  },
  { name: 'SocketRocket', license: 'BSD-3-Clause', attribution: `${META}\n\n${SQUARE}` },
  { name: 'SoLoader', license: 'Apache-2.0', attribution: META },
  { name: 'Wuffs', license: 'Apache-2.0', attribution: 'Copyright The Wuffs Authors' },
  { name: 'Yoga', license: 'MIT', attribution: META },
];

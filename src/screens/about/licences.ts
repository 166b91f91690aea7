export type Licence = {
  component: string;
  holder: string;
  licenceName: string;
  /** Matches the npm packages that this entry covers. */
  packagePattern: RegExp;
};

const MIT = 'MIT';
const OPEN_FONT_LICENCE = 'SIL OFL 1.1';

export const LICENCES: readonly Licence[] = [
  {
    component: 'React and React Native',
    holder: 'Meta Platforms, Inc.',
    licenceName: MIT,
    packagePattern: /^(react|react-native|@react-native-async-storage\/.*)$/,
  },
  { component: 'Expo', holder: '650 Industries, Inc.', licenceName: MIT, packagePattern: /^expo/ },
  {
    component: 'React Navigation',
    holder: 'React Navigation contributors',
    licenceName: MIT,
    packagePattern: /^@react-navigation/,
  },
  {
    component: 'Reanimated, Worklets, Gesture Handler, Screens',
    holder: 'Software Mansion',
    licenceName: MIT,
    packagePattern: /^react-native-(reanimated|worklets|gesture-handler|screens)$/,
  },
  {
    component: 'React Native Skia and FlashList',
    holder: 'Shopify Inc.',
    licenceName: MIT,
    packagePattern: /^@shopify/,
  },
  { component: 'Skia', holder: 'Google LLC', licenceName: 'BSD 3-Clause', packagePattern: /skia$/ },
  {
    component: 'Bottom Sheet and Portal',
    holder: 'Mo Gorhom',
    licenceName: MIT,
    packagePattern: /^@gorhom/,
  },
  {
    component: 'Slider',
    holder: 'React Native Community',
    licenceName: MIT,
    packagePattern: /slider$/,
  },
  {
    component: 'Safe Area Context',
    holder: 'Th3rd Wave',
    licenceName: MIT,
    packagePattern: /safe-area-context$/,
  },
  {
    component: 'Sortables',
    holder: 'Mateusz Łopaciński',
    licenceName: MIT,
    packagePattern: /sortables$/,
  },
  { component: 'React Native SVG', holder: 'Horcrux', licenceName: MIT, packagePattern: /svg$/ },
  { component: 'TCP Socket', holder: 'Rapsssito', licenceName: MIT, packagePattern: /tcp-socket$/ },
  {
    component: 'WAV and AIFF decoders',
    holder: 'audiojs',
    licenceName: MIT,
    packagePattern: /^@audio/,
  },
  {
    component: 'crc-32',
    holder: 'SheetJS LLC',
    licenceName: 'Apache 2.0',
    packagePattern: /^crc-32$/,
  },
  {
    component: 'date-fns',
    holder: 'Sasha Koss and Lesha Koss',
    licenceName: MIT,
    packagePattern: /^date-fns$/,
  },
  { component: 'fflate', holder: 'Arjun Barrett', licenceName: MIT, packagePattern: /^fflate$/ },
  {
    component: 'Lodash',
    holder: 'jQuery Foundation and contributors',
    licenceName: MIT,
    packagePattern: /^lodash/,
  },
  {
    component: 'Nano Events',
    holder: 'Andrey Sitnik',
    licenceName: MIT,
    packagePattern: /^nanoevents$/,
  },
  { component: 'Zod', holder: 'Colin McDonnell', licenceName: MIT, packagePattern: /^zod$/ },
  { component: 'Zustand', holder: 'Paul Henschel', licenceName: MIT, packagePattern: /^zustand$/ },
  {
    component: 'Ionicons and Vector Icons',
    holder: 'Ionic and Joel Arvidsson',
    licenceName: MIT,
    packagePattern: /vector-icons$/,
  },
  {
    component: 'Plus Jakarta Sans',
    holder: 'The Plus Jakarta Sans Project Authors',
    licenceName: OPEN_FONT_LICENCE,
    packagePattern: /plus-jakarta-sans$/,
  },
  {
    component: 'JetBrains Mono',
    holder: 'The JetBrains Mono Project Authors',
    licenceName: OPEN_FONT_LICENCE,
    packagePattern: /jetbrains-mono$/,
  },
];

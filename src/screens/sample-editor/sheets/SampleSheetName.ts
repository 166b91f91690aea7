export type SampleSheetName =
  'slot' | 'rename' | 'presets' | 'modules' | 'moduleSamples' | 'fade' | 'tools' | 'gain' | 'loop';

/** Opens a sheet for the current slot in place of the open one. */
export type OpenSheet = (sheetName: SampleSheetName) => void;

export interface CatalogVoice {
  id: string;
  name: string;
  language: string;
  /** The license of the training data, from the voice's model card. */
  license: 'cc0' | 'ccBy' | 'ccBySa' | 'publicDomain' | 'unknown';
  /** The approximate installed size. The exact size of the archive is not known. */
  sizeBytes: number;
  /** The digest of the archive. */
  sha256: string;
}

const RELEASE_URL = 'https://github.com/rhasspy/piper/releases/download/v0.0.2';

/** docs/voices-and-models.md gives the source of each value and the license risks. */
export const VOICE_CATALOG: readonly CatalogVoice[] = [
  {
    id: 'voice-en-us-libritts-high',
    name: 'LibriTTS',
    language: 'en-US',
    license: 'ccBy',
    sizeBytes: 137_000_000,
    sha256: '328e3e9cb573a43a6c5e1aeca386e971232bdb1418a74d4674cf726c973a0ea8',
  },
  {
    id: 'voice-en-us-kathleen-low',
    name: 'Kathleen',
    language: 'en-US',
    license: 'cc0',
    sizeBytes: 63_000_000,
    sha256: '18e32f009f864d8061af8a4be4ae9018b5aa8b49c37f9e108bbfd782c6a38fbf',
  },
  {
    id: 'voice-en-gb-southern_english_female-low',
    name: 'Southern English',
    language: 'en-GB',
    license: 'ccBySa',
    sizeBytes: 63_000_000,
    sha256: '7c1bbe23e61a57bdb450b137f69a83ff5358159262e1ed7d2308fa14f4924da9',
  },
  {
    id: 'voice-fr-siwis-medium',
    name: 'Siwis',
    language: 'fr-FR',
    license: 'ccBy',
    sizeBytes: 63_000_000,
    sha256: '0c9ecdf9ecac6de4a46be85a162bffe0db7145bd3a4175831cea6cab4b41eefd',
  },
  {
    id: 'voice-fr-gilles-low',
    name: 'Gilles',
    language: 'fr-FR',
    license: 'cc0',
    sizeBytes: 63_000_000,
    sha256: '77662c7332c2a6f522ab478287d9b0fe9afc11a2da71f310bf923124ee699aae',
  },
  {
    id: 'voice-es-carlfm-x-low',
    name: 'Carlfm',
    language: 'es-ES',
    license: 'publicDomain',
    sizeBytes: 28_000_000,
    sha256: '0156a186de321639e6295521f667758ad086bc8433f0a6797a9f044ed5cf5bf3',
  },
  {
    id: 'voice-pt-br-edresson-low',
    name: 'Edresson',
    language: 'pt-BR',
    license: 'ccBy',
    sizeBytes: 63_000_000,
    sha256: 'c68be522a526e77f49e90eeb4c13c01b4acdfeb635759f0eeb0eea8f16fd1f33',
  },
  {
    id: 'voice-zh_CN-huayan-medium',
    name: 'Huayan',
    language: 'zh-CN',
    license: 'unknown',
    sizeBytes: 63_000_000,
    sha256: '0299a5e7f481ba853404e9f0e1515a94d5409585d76963fa4d30c64bd630aa99',
  },
  {
    id: 'voice-de-thorsten-low',
    name: 'Thorsten',
    language: 'de-DE',
    license: 'cc0',
    sizeBytes: 63_000_000,
    sha256: '4d052a7726b77719d0dbc66c845f1d0fe4432bfbd26f878f6dd0883d49e9e43d',
  },
  {
    id: 'voice-nl-rdh-medium',
    name: 'RDH',
    language: 'nl-BE',
    license: 'cc0',
    sizeBytes: 63_000_000,
    sha256: '16f74a195ecf13df1303fd85327532196cc1ecef2e72505200578fd410d0affb',
  },
  {
    id: 'voice-sv-se-nst-medium',
    name: 'NST',
    language: 'sv-SE',
    license: 'cc0',
    sizeBytes: 63_000_000,
    sha256: '0d6cf357d55860162bf1bdd76bd4f0c396ff547e941bfb25df799d6f1866fda9',
  },
];

/** The archive holds one `.onnx` file and its `.onnx.json`. */
export function getArchiveUrl({ id }: CatalogVoice): string {
  return `${RELEASE_URL}/${id}.tar.gz`;
}

import { OMISSIONS } from './omissions';
import type { Source } from './source';

const GITENBERG = 'https://raw.githubusercontent.com/GITenberg';

/** Project Gutenberg's transcriptions, each pinned to a commit of its mirror on GitHub. */
export const SOURCES: Source[] = [
  {
    id: 'spence-1923',
    url: `${GITENBERG}/The-gods-of-Mexico_71503/eb3445291e94f9c4f6870561d69143be2844e108/71503-h/71503-h.htm`,
    sha256: '11e0b40c1a1ce730e27f6c63dd10471eabfb6b831544eea217bff58010a96be3',
    encoding: 'utf-8',
    ranges: [
      { from: 1, to: 35 },
      { from: 36, to: 64 },
      { from: 65, to: 358 },
      { from: 359, to: 370 },
    ],
    omissions: OMISSIONS['spence-1923'],
  },
  {
    id: 'alexander-1920',
    url: `${GITENBERG}/Latin-American-Mythology-The-Mythology-of-All-Races-Vol-11_58359/e3fa21aa68222fbc0f4ce75c7cc6e0eec3a11832/58359-h/58359-h.htm`,
    sha256: 'e5da62a8bc52392432ca88a0c7c40116dbbac6ac454f4da1d0ec0c1d8587178c',
    encoding: 'utf-8',
    ranges: [
      { from: 49, to: 84 },
      { from: 85, to: 105 },
    ],
    omissions: OMISSIONS['alexander-1920'],
  },
  {
    id: 'thomas-1884',
    url: `${GITENBERG}/Notes-on-Certain-Maya-and-Mexican-ManuscriptsGovernment-Printing-Office-Washington-1884-pages__20456/83e05d972d7212edd3db44c3137a662796e11cf5/20456-h/20456-h.htm`,
    sha256: 'f0c45c499c32b4d3f61085524fa30496e3066b06df534ed45f0012c9c59b9f30',
    encoding: 'iso-8859-1',
    ranges: [
      { from: 35, to: 36, topic: 'The four groups of five day signs' },
      { from: 41, to: 58, topic: 'Directions, colours and year bearers' },
    ],
    omissions: OMISSIONS['thomas-1884'],
    // One paragraph gives the meanings of all twenty signs.
    splits: [
      { page: 51, hash: 'fa3623d884', topic: 'Meanings of the signs of the east' },
      { page: 51, hash: '5a8d00dc7d', topic: 'Meanings of the signs of the south' },
      { page: 51, hash: '58ba0ff270', topic: 'Meanings of the signs of the west' },
      { page: 51, hash: '093ed5dcc4', topic: 'Meanings of the signs of the north' },
    ],
  },
  {
    id: 'bancroft-1883-v2',
    url: `${GITENBERG}/The-Works-of-Hubert-Howe-Bancroft-Volume-2The-Native-Races-Volume-2-Civilized-Nations_42808/f1ef4feb2a94d07ec35b8d69753fc34ea8fae02a/42808-h/42808-h.htm`,
    sha256: 'c0ac1efd3b12d35fd3c4ad31d81ac480929321139a84bdba45f851485d4c5e5c',
    encoding: 'iso-8859-1',
    ranges: [
      { from: 253, to: 255 },
      { from: 271, to: 275 },
      { from: 302, to: 341 },
      { from: 389, to: 395 },
      { from: 497, to: 500 },
      { from: 502, to: 520 },
    ],
    omissions: OMISSIONS['bancroft-1883-v2'],
  },
  {
    id: 'bancroft-1883-v3',
    url: `${GITENBERG}/The-Works-of-Hubert-Howe-Bancroft-Volume-3The-Native-Races-Volume-3-Myths-and-Languages_43123/bc3b2bc4ab42d968dd06bb10e078b424b7551de4/43123-h/43123-h.htm`,
    sha256: '5a9e75c74336b6f587b0fad57a0e4589a787599a86d293023190058759bfbf87',
    encoding: 'utf-8',
    ranges: [
      { from: 55, to: 70 },
      { from: 109, to: 114 },
      { from: 127, to: 129 },
      { from: 181, to: 444 },
      { from: 532, to: 540 },
    ],
    omissions: OMISSIONS['bancroft-1883-v3'],
  },
  {
    id: 'brinton-1894',
    url: `${GITENBERG}/NagualismA-Study-in-Native-American-Folk-lore-and-History_26426/5ab08bde0fe17005c452193f760d277e7d4b2a27/26426-h/26426-h.htm`,
    sha256: '8897172f04b2e39dde1c60b469e053d8dbe80472e727324ce1385dadd299ba8a',
    encoding: 'iso-8859-1',
    ranges: [
      { from: 5, to: 12, topic: 'Naualli and tonalli' },
      { from: 41, to: 42, topic: 'Sacred numbers' },
      { from: 48, to: 48, topic: 'Animal doubles' },
      { from: 52, to: 54, topic: 'Calling back a lost tonal' },
    ],
    omissions: OMISSIONS['brinton-1894'],
  },
];

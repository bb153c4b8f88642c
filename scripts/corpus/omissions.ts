import type { BookId } from '../../lib/content/books';
import type { Omission } from './source';

const RANKS_PEOPLES = 'Ranks peoples as higher and lower';
const SLUR = 'Names a people by a slur';
const BELITTLES = 'Belittles how a people thinks';
const SCORN = 'Scorns a native religion';
const LEAP_DAYS = 'Error: asserts leap days, which Spence, p. 369, refutes';
const FIRST_DAYS = 'Error: rests on years that open on other signs than in Spence, p. 368';
const OTHER_PEOPLE = 'Shares the page, but is about another people';

/** Model-labelled. An entry never quotes its sentence: docs/corpus.md says how to add one. */
export const OMISSIONS: Record<BookId, Omission[]> = {
  'spence-1923': [
    { page: 3, hash: '78f3508a91', reason: SLUR },
    { page: 3, hash: '635c14aac5', reason: SLUR },
    { page: 7, hash: 'd1eaf8e13e', reason: 'A slur on writers of mixed descent' },
    { page: 9, hash: 'e51fbede98', through: '7392851f5e', reason: RANKS_PEOPLES },
    { page: 9, hash: 'eebcc25cc7', reason: RANKS_PEOPLES },
    { page: 10, hash: '66118f0b43', reason: RANKS_PEOPLES },
    { page: 11, hash: 'd1fd8ff267', reason: SCORN },
    { page: 13, hash: '1509c9dd30', reason: BELITTLES },
    { page: 17, hash: 'e2944b187b', through: '6b5497a4cc', reason: SLUR },
    { page: 18, hash: '32502a3dfa', reason: SCORN },
    { page: 19, hash: 'd41ba88982', through: 'e72a36b8d2', reason: BELITTLES },
    { page: 28, hash: '47d20664d5', through: 'fe44eb5b39', reason: SLUR },
    { page: 115, hash: '263559ae81', reason: BELITTLES },
    { page: 141, hash: 'c29ac88475', reason: SLUR },
    { page: 158, hash: 'a9fab79275', reason: 'Error: translates ollin as Reed' },
    { page: 165, hash: 'cfd8ef4de6', reason: BELITTLES },
    { page: 211, hash: 'b3b96a1f2e', reason: SLUR },
    {
      page: 260,
      hash: '60779481d9',
      through: '7a197b503c',
      reason: 'Error: translates atl as week',
    },
    { page: 267, hash: '9f382b1eb2', reason: BELITTLES },
    { page: 305, hash: '8eabaaad6d', reason: LEAP_DAYS },
    { page: 307, hash: '93b738effe', reason: RANKS_PEOPLES },
    { page: 317, hash: 'd17756751d', through: '5c1120db11', reason: BELITTLES },
    { page: 319, hash: 'a552c964f4', through: '58d05bd64b', reason: BELITTLES },
    { page: 361, hash: 'cf2230126c', reason: 'A grid of all 260 days, with a misprint' },
    { page: 365, hash: '671bef3e46', reason: 'A dial that repeats two tables' },
    {
      page: 367,
      hash: 'f3c610b8a4',
      through: '164b974eb0',
      reason: 'Error: calls the solar year tonalpohualli',
    },
    { page: 368, hash: '8c6def0ce4', reason: 'Error: 4 years for 52' },
  ],
  'alexander-1920': [
    { page: 49, hash: '5faba8df41', through: '5f5398c7a6', reason: 'Scorns Aztec gods and art' },
    { page: 51, hash: '1580cc57fa', reason: SCORN },
    { page: 83, hash: '26bce53a8a', reason: RANKS_PEOPLES },
    { page: 99, hash: '6a7843b21c', reason: 'Error: misspells the sign Calli' },
    {
      page: 100,
      hash: 'f1b3c2951c',
      through: 'dbfb139607',
      reason: 'Error: 115 days for 105, and what is argued from it',
    },
  ],
  'thomas-1884': [
    {
      page: 35,
      hash: 'f5ef1d9970',
      through: '55d26a53d8',
      reason: 'The key to a figure, with a misprint',
    },
    { page: 36, hash: 'b101a7c7aa', through: '4864f65229', reason: OTHER_PEOPLE },
    { page: 41, hash: '395fee66f1', through: '353b7ee389', reason: OTHER_PEOPLE },
    { page: 43, hash: '1fb11837d8', through: '7146bd6af0', reason: FIRST_DAYS },
    {
      page: 46,
      hash: 'b51ff54b57',
      through: 'ea27b96da6',
      reason: 'Maya colours, and a table that p. 48 repeats',
    },
    { page: 50, hash: 'c145c215a3', reason: LEAP_DAYS },
    { page: 53, hash: '6342d0284f', through: '07e7a91ce7', reason: FIRST_DAYS },
    { page: 57, hash: '7d0fb4aa7a', through: '1ddbbd0a3b', reason: 'A diagram of letters' },
    { page: 58, hash: 'fcbcf1cf8e', through: '3d01f3b08e', reason: FIRST_DAYS },
  ],
  'bancroft-1883-v2': [
    { page: 302, hash: '511f01e448', reason: RANKS_PEOPLES },
    {
      page: 507,
      hash: 'c898fe68aa',
      through: '0dce917374',
      reason: 'Error: directions that every other authority contradicts',
    },
    {
      page: 508,
      hash: 'c2fd3203b6',
      through: 'c75cdbf957',
      reason: 'A grid of spellings, too wide for a card',
    },
    { page: 513, hash: 'bf89a63169', through: 'eed78eca28', reason: LEAP_DAYS },
    { page: 515, hash: 'aec8528323', reason: 'Error: calls the 260-day count lunar' },
    { page: 515, hash: '493779182b', through: '43b1be49bb', reason: LEAP_DAYS },
    { page: 516, hash: '620e2b2e22', reason: 'A grid of dates, too long for a card' },
  ],
  'bancroft-1883-v3': [
    { page: 55, hash: '3bf7993598', through: '19f9488db2', reason: BELITTLES },
    { page: 58, hash: '150f4923b2', reason: RANKS_PEOPLES },
    { page: 70, hash: '9d06ed92cc', reason: OTHER_PEOPLE },
    { page: 109, hash: 'ae53ff07a4', through: '2698237667', reason: RANKS_PEOPLES },
    { page: 127, hash: 'cae2b4413e', reason: SCORN },
    { page: 129, hash: '09a8547316', reason: SCORN },
    { page: 181, hash: '7b82d55ed5', reason: BELITTLES },
    { page: 182, hash: '5ce3b47134', through: '92f3d911fc', reason: RANKS_PEOPLES },
    { page: 185, hash: '6892dcafb3', reason: SCORN },
    { page: 186, hash: '83e53d4d28', through: 'ce5c46ef48', reason: BELITTLES },
    { page: 187, hash: '9a1c2d7c8a', reason: SLUR },
    { page: 188, hash: 'ee9152a0c0', reason: SCORN },
    { page: 189, hash: '907f82afa7', through: 'aed3d6248f', reason: SCORN },
    { page: 194, hash: '08210393cc', through: '79618e8618', reason: SCORN },
    { page: 195, hash: 'fd5bf86ef1', reason: SCORN },
    { page: 264, hash: 'b364839b8b', reason: SCORN },
    { page: 272, hash: '385d138470', reason: SCORN },
    { page: 279, hash: 'e64827a4e3', reason: SLUR },
    { page: 334, hash: 'a2955551a1', reason: SCORN },
    { page: 361, hash: '651a2ba6d2', reason: SLUR },
    { page: 439, hash: '5d9412a5cd', reason: 'Slanders the morals of a people' },
    { page: 443, hash: '95f608eadd', reason: SLUR },
    { page: 444, hash: '9ce8301800', through: '6236e78b83', reason: SCORN },
    { page: 444, hash: 'aac2853982', through: 'c7f7e29067', reason: RANKS_PEOPLES },
    { page: 532, hash: '1c88f2cf47', through: '1ae1c0338a', reason: OTHER_PEOPLE },
  ],
  'brinton-1894': [
    {
      page: 52,
      hash: '7bcb5d92b4',
      through: '019a71a148',
      reason: 'The end of a prayer on another subject',
    },
    { page: 54, hash: 'd614be4247', reason: SLUR },
  ],
};

import { NUMBER_COUNT, SIGN_COUNT } from '../calendar/pair';
import { guideNotes, noteText, numberNote, signNote, type GuideNote } from '../content/guide';
import { answerTerms } from './calendar-concepts';
import { calendarTags, claimTags } from './calendar-tags';
import { citationsOf } from './citations';
import type { BookPassage, Corpus, NoteEntry } from './corpus';
import { openDayNames } from './day-names';
import { definitionTag, definitionTags, namesIn } from './definitions';
import { GUIDE } from './passage';
import { buildIndex } from './search-index';
import { findSignPassages } from './sign-passages';
import { subjectTag, trecenaSubject, type Subject } from './subject';
import { termsOf } from './terms';
import { toneOf } from './tone';
import { openVocabulary } from './vocabulary';

/** The id is the FNV-1a hash of the text, so that a reworded note never replaces a cited one. */
function noteEntry(note: GuideNote, isTopic: boolean): NoteEntry {
  const text = noteText(note);
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return {
    id: `${GUIDE}-${note.id}-${(hash >>> 0).toString(16)}`,
    title: note.title,
    isTopic,
    text,
  };
}

function subjectsByNote(): Map<string, Subject[]> {
  const subjects = new Map<string, Subject[]>();
  for (let signIndex = 0; signIndex < SIGN_COUNT; signIndex++) {
    const trecena = trecenaSubject({ number: 1, signIndex });
    subjects.set(signNote(signIndex).id, [{ kind: 'sign', signIndex }, trecena]);
  }
  for (let number = 1; number <= NUMBER_COUNT; number++) {
    subjects.set(numberNote(number).id, [{ kind: 'number', number }]);
  }
  return subjects;
}

/** Adds the guide's notes and the index. With no passages, the corpus is the guide alone. */
export function makeCorpus(passages: BookPassage[]): Corpus {
  const notes = guideNotes();
  const names = namesIn(passages);
  const dayNames = openDayNames();
  const citations = citationsOf(notes, passages);
  const subjects = subjectsByNote();
  const subjectsOf = (note: GuideNote) => subjects.get(note.id) ?? [];

  const bookTexts = passages.map((passage, at) => {
    const citing = citations.filter((citation) => citation.passage === passage);
    // A topic's claims say in today's words what the passage says in those of 1900.
    const retold = citing.filter(({ note }) => !subjects.has(note.id));
    const opening = retold.filter(({ note, claim }) => claim === note.record[0]?.text);
    return {
      heading: [passage.heading, ...new Set(retold.map(({ note }) => note.title))].join(' > '),
      text: [passage.text, ...retold.map(({ claim }) => claim)].join('\n'),
      tags: [
        ...calendarTags(passage, dayNames),
        ...new Set(citing.flatMap(({ note, claim }) => claimTags(claim, subjectsOf(note)))),
        ...opening.flatMap(({ note }) => termsOf(note.title).map(definitionTag)),
        ...definitionTags(passage, passages[at - 1]?.heading !== passage.heading, names),
      ],
    };
  });
  const noteTexts = notes.map((note) => ({
    heading: note.title,
    text: [...note.record.map(({ text }) => text), note.reading].join('\n'),
    tags: subjects.has(note.id)
      ? subjectsOf(note).map((subject) => subjectTag(subject, 'note'))
      : termsOf(note.title).map(definitionTag),
  }));

  const translations = [...subjects.values()].flat().map((subject) => answerTerms(subject, 'name'));
  const wanted = new Set([...openVocabulary().values(), ...translations].flat());
  const entries = passages.map((passage) => ({ ...passage, tone: toneOf(passage) }));
  return {
    passages: entries,
    notes: notes.map((note) => noteEntry(note, !subjects.has(note.id))),
    signPassages: findSignPassages(entries),
    names: [...names],
    index: JSON.stringify(buildIndex([...bookTexts, ...noteTexts], wanted)),
  };
}

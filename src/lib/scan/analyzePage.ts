import { orderAxisColumns } from './axisLabels';
import { readCapture, type InvalidSighting, type Placement, type Sighting } from './captureReader';
import { flagDistantPositions } from './distanceFlags';
import type { PassageReading } from './finding';
import { groupAcrossCaptures } from './grouping';
import { createPageContext, type PageContext } from './pageContext';
import { findPageDatum } from './pageDatum';
import { arrangeRows } from './pageLayout';
import { createPassage } from './passage';
import { readPassage } from './passageReader';
import { countDigits } from './repairs';
import type { InvalidCandidate, PageAnalysis, RecognizedLine, ScanMatch, ScanOptions } from './types';
import { voteOnSightings } from './voting';

type AnySighting = Sighting | InvalidSighting;

function isValid(sighting: AnySighting): sighting is Sighting {
  return 'match' in sighting;
}

/** The part of the coordinate that is on the page, without spaces. */
function getComparableText(sighting: AnySighting): string {
  const text = isValid(sighting) ? sighting.match.text.slice(sighting.match.completedPrefix?.length) : sighting.text;
  return text.replace(/\s/g, '').toUpperCase();
}

function compareWithinCapture(first: Placement, second: Placement): number {
  return (
    first.rowIndex - second.rowIndex ||
    first.frame.left - second.frame.left ||
    first.sources[0].start - second.sources[0].start
  );
}

/** A coordinate that the first capture missed is placed by its height in the capture that saw it. */
function sortByPageOrder(groups: AnySighting[][]): AnySighting[][] {
  const getCaptureIndex = (group: AnySighting[]): number => group[0].sources[0].captureIndex;
  const ordered = groups.filter((group) => getCaptureIndex(group) === getCaptureIndex(groups[0]));
  for (const group of groups.slice(ordered.length)) {
    const index = ordered.findIndex(([other]) => other.frame.top > group[0].frame.top);
    ordered.splice(index < 0 ? ordered.length : index, 0, group);
  }
  return ordered;
}

/** Returns the label that most captures agree on, or else the first. */
function chooseLabel(group: Placement[]): string | undefined {
  const labels = group.map(({ label }) => label).filter((label) => label !== undefined);
  return labels.find((label, index) => labels.lastIndexOf(label) > index) ?? labels[0];
}

/** Whether a capture whose text is invalid saw more digits than the reading has, which the others may have lost. */
function hasUnreadDigits(group: AnySighting[], readingText: string): boolean {
  return group.some((sighting) => !isValid(sighting) && countDigits(sighting.text) > countDigits(readingText));
}

function createMatches(groups: AnySighting[][], context: PageContext, options: ScanOptions): ScanMatch[] {
  const verdicts = groups.map((group) => voteOnSightings(group.filter(isValid), context));
  const flags = flagDistantPositions(
    verdicts.map(({ reading }) => reading.position),
    options.referencePosition,
  );
  return verdicts.map(({ reading, alternatives, marks, isUnanimous }, index) => {
    const { isFarFromUser, isFarFromOthers } = flags[index];
    const group = groups[index];
    const isConfirmed = isUnanimous && !hasUnreadDigits(group, reading.text);
    return {
      ...reading,
      alternatives,
      marks,
      sources: group.flatMap(({ sources }) => sources),
      label: chooseLabel(group),
      confidence: isConfirmed && !isFarFromUser && !isFarFromOthers ? 'high' : 'low',
      isFarFromUser,
      isFarFromOthers,
    };
  });
}

function createInvalidCandidate(group: InvalidSighting[]): InvalidCandidate {
  const [{ text, error }] = group;
  return {
    text: text.replace(/\s+/g, ' '),
    error,
    sources: group.flatMap(({ sources }) => sources),
    label: chooseLabel(group),
  };
}

/** Reads every coordinate on a page. `captures` has the recognized lines of each photo of that page. */
export function analyzePage(captures: RecognizedLine[][], options: ScanOptions = {}): PageAnalysis {
  const pages = captures.map((lines) => orderAxisColumns(arrangeRows(lines)));
  const rowTexts = pages.map((rows) => rows.map((row) => createPassage([row]).text));
  const context = createPageContext(rowTexts, options);

  const readings = new Map<string, PassageReading>();
  const readPassageOnce = (text: string): PassageReading => {
    if (!readings.has(text)) readings.set(text, readPassage(text, context));
    return readings.get(text)!;
  };
  const sightingsByCapture = pages.map((rows, captureIndex) => {
    const { sightings, invalidSightings } = readCapture(rows, captureIndex, readPassageOnce);
    return [...sightings, ...invalidSightings].sort(compareWithinCapture);
  });

  const groups = sortByPageOrder(groupAcrossCaptures(sightingsByCapture, getComparableText));
  const invalidGroups = groups.filter((group): group is InvalidSighting[] => !group.some(isValid));
  return {
    matches: createMatches(
      groups.filter((group) => group.some(isValid)),
      context,
      options,
    ),
    invalidCandidates: invalidGroups.map(createInvalidCandidate),
    datumName: findPageDatum(rowTexts.flat(), context.parse),
  };
}

export function extractCoordinates(captures: RecognizedLine[][], options: ScanOptions = {}): ScanMatch[] {
  return analyzePage(captures, options).matches;
}

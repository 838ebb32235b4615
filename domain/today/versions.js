// The programme versions that a device holds.
import uniqBy from 'lodash/uniqBy.js';
import {datesBetween} from '../dates.js';
import {publicationOn, recentSince} from '../schedule.js';

/** The current programme's updates of the last 7 days, one a day, newest first. */
export function recentUpdates(publications, today) {
  const {programmeId} = publications.at(-1) ?? {};
  const own = publications.filter((other) => other.programmeId === programmeId);
  const updates = [];
  own.forEach((after, index) => {
    if (index === 0 || after.publishedOn < recentSince(today)) return;
    if (updates[0]?.after.publishedOn === after.publishedOn)
      updates[0].after = after;
    else updates.unshift({before: own[index - 1], after});
  });
  return updates;
}

/** The current version, and those behind recent days, recent updates and `otherDate`. */
export function versionsToHold(publications, today, otherDate = today) {
  const dates = [...datesBetween(recentSince(today), today), otherDate];
  const needed = [
    publications.at(-1),
    ...dates.map((date) => publicationOn(publications, date)),
    ...recentUpdates(publications, today).flatMap(({before, after}) => [
      before,
      after,
    ]),
  ];
  return uniqBy(
    needed.filter(Boolean),
    ({programmeId, version}) => `${programmeId} ${version}`,
  );
}

/** A workout done four times every day would otherwise be stored 28 times. */
export function packVersion({workouts, ...version}) {
  const places = new Map();
  const itemLists = [];
  return {
    ...version,
    itemLists,
    workouts: workouts.map(({items, ...workout}) => {
      const key = JSON.stringify(items);
      if (!places.has(key)) places.set(key, itemLists.push(items) - 1);
      return {...workout, itemList: places.get(key)};
    }),
  };
}

/** One of a plan's versions with each workout's items, or null if the plan doesn't hold it. */
export function versionIn({versions}, {programmeId, version}) {
  const packed = versions.find(
    (held) => held.programmeId === programmeId && held.version === version,
  );
  if (!packed) return null;
  const {itemLists, workouts, ...rest} = packed;
  return {
    ...rest,
    workouts: workouts.map(({itemList, ...workout}) => ({
      ...workout,
      items: itemLists[itemList],
    })),
  };
}

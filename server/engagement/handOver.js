import {isMeantFor} from '../../domain/engagement/decide.js';
import {settingOf} from '../../domain/engagement/history.js';
import {createRule, findRulesOf, updateRule} from './rules.js';

const isSetAlike = (a, b) => a.type === b.type && settingOf(a) === settingOf(b);

/**
 * Gives `to` the rules by which `from` reaches these clients, each {id, stage},
 * where `to` has none like them. Both must still be on those care teams.
 */
export async function copyRules(services, from, to, clients) {
  const enabledRulesOf = async ({id}) =>
    (await findRulesOf(services.db, id)).filter(({enabled}) => enabled);

  for (const rule of await enabledRulesOf(from)) {
    const alike = (await enabledRulesOf(to)).filter((own) =>
      isSetAlike(own, rule),
    );
    const clientIds = clients
      .filter(
        (client) =>
          isMeantFor(rule, client) &&
          !alike.some((own) => isMeantFor(own, client)),
      )
      .map(({id}) => id);
    if (clientIds.length === 0) continue;
    const earlierCopy = alike.find(
      (own) =>
        own.clientIds !== 'all' && own.messageTemplate === rule.messageTemplate,
    );
    await (earlierCopy
      ? updateRule(services, to, earlierCopy.id, {
          clientIds: [...earlierCopy.clientIds, ...clientIds],
        })
      : createRule(services, to, {...rule, clientIds}));
  }
}

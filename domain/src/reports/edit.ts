import { compact } from '../collections';
import type { ReportDraft } from './draft';
import { isDetail, isGoodNews, isUrgent, type FindingKind } from './findings/finding';

/** An editor's choices among a draft's findings and actions. It holds no words of its own. */
export interface Edit {
  lead?: FindingKind;
  /** What belongs with the lead. */
  beside?: FindingKind;
  leaveOut: readonly FindingKind[];
  /** Places in the draft's list of actions. */
  firstActions: readonly number[];
}

const MOST = { leading: 2, others: 4, actions: 3 };

/** What the athlete noted may account for a bad week, so it is told beside one. */
const CIRCUMSTANCES: readonly FindingKind[] = ['illness', 'sleep', 'travel'];
const SETBACKS: readonly FindingKind[] = ['fatigue', 'comeback', 'falling', 'absence', 'missed'];

const headlinesAmong = (findings: ReportDraft['findings']) =>
  findings.filter(({ isAside }) => !isAside);

/** The most pressing finding leads, with its circumstances or else with the other side of the story. */
export function editByRules({ findings }: ReportDraft): Edit {
  const [lead, ...others] = headlinesAmong(findings);
  if (!lead) return { leaveOut: [], firstActions: [] };
  const beside =
    others.find(({ kind }) => SETBACKS.includes(lead.kind) && CIRCUMSTANCES.includes(kind)) ??
    others.find((other) => !isDetail(other) && isGoodNews(other) !== isGoodNews(lead)) ??
    others.find((other) => isDetail(other) === isDetail(lead));
  return { lead: lead.kind, beside: beside?.kind, leaveOut: [], firstActions: [] };
}

const distinct = <Item>(items: readonly (Item | undefined)[]) => [...new Set(compact(items))];

/** Whatever the edit says, the most pressing findings lead, fixed actions stay, only details go, and nothing is added. */
export function applyEdit(
  { programVerdict, findings, fixedActions, actions }: ReportDraft,
  edit: Edit,
) {
  const headlines = headlinesAmong(findings);
  const named = (wanted?: FindingKind) => headlines.find(({ kind }) => kind === wanted);
  const needed = distinct([named(edit.lead), headlines[0], ...findings.filter(isUrgent)]);
  // A month's verdict on the program takes the room of one finding.
  const room = Math.max(MOST.leading - (programVerdict ? 1 : 0), needed.length);
  const leading = distinct([...needed, named(edit.beside)]).slice(0, room);
  return {
    leading,
    others: findings
      .filter((finding) => !leading.includes(finding))
      .filter((finding) => !isDetail(finding) || !edit.leaveOut.includes(finding.kind))
      .slice(0, MOST.others),
    actions: distinct([
      ...fixedActions,
      ...edit.firstActions.map((place) => actions[place]),
      ...actions,
    ]).slice(0, Math.max(MOST.actions, fixedActions.length)),
  };
}

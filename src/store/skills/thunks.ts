import type { DayRange } from '@/lib/calls/dayRanges';
import { toDayKey } from '@/lib/dates/dayKeys';
import { buildReportHtml } from '@/lib/skills/buildReportHtml';
import type { LoggedSkill } from '@/lib/skills/skillLog';

import { selectSkillSummaries } from './selectors';
import { changeCall } from '../calls/thunks';
import { preferencesChanged } from '../preferences/slice';
import { selectCallById } from '../records/selectors';
import { deleteRecord } from '../records/thunks';
import { selectUser } from '../session/selectors';
import type { AppThunk } from '../types';

/** Deletes a standalone entry, or removes the entry from the current version of its call. */
export function deleteLoggedSkill(skill: LoggedSkill): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (skill.call === null) {
      await dispatch(deleteRecord('skill_entries', skill.id));
      return;
    }
    const call = selectCallById(getState(), skill.call.id);
    if (call) {
      const remainingEntries = call.skill_entries.filter((entry) => entry.id !== skill.id);
      await dispatch(changeCall(call, { skill_entries: remainingEntries }));
    }
  };
}

export function shareSkillsReport(providerName: string, range: DayRange | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(preferencesChanged({ reportName: providerName }));
    const today = toDayKey(new Date());
    const role = selectUser(getState())?.role ?? null;
    const summaries = selectSkillSummaries(getState(), range);
    const html = buildReportHtml({ providerName, role, range, today, summaries });
    await services.files.shareFile(await services.printing.renderDocument(html, `skills-report-${today}`));
  };
}

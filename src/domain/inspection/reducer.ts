import {calculateVerdict} from '../verdict';
import type {InspectionAction} from './actions';
import type {InspectionRecord} from './types';

/**
 * Returns `record` with `action` applied. The verdict and discount of a
 * completed record always follow its answers. Throws for a saved record.
 */
export function reduceInspection(
  record: InspectionRecord,
  action: InspectionAction,
): InspectionRecord {
  if (record.inspection.status === 'saved') {
    throw new Error(
      `Inspection ${record.inspection.id} is saved and rejects action "${action.type}"`,
    );
  }
  const nextRecord = applyAction(record, action);
  const {inspection} = nextRecord;
  if (inspection.status === 'draft') {
    return nextRecord;
  }
  const outcome = calculateVerdict({...nextRecord, mode: inspection.mode});
  return {...nextRecord, inspection: {...inspection, ...outcome}};
}

function applyAction(
  record: InspectionRecord,
  action: InspectionAction,
): InspectionRecord {
  switch (action.type) {
    case 'answerIdentityCheck':
      return {
        ...record,
        identityChecks: record.identityChecks.map(check =>
          check.kind === action.answer.kind
            ? {...action.answer, id: check.id, inspectionId: check.inspectionId}
            : check,
        ),
      };
    case 'answerTest':
      return {
        ...record,
        testResults: record.testResults.map(testResult => {
          const {id, inspectionId, step, key} = testResult;
          return key === action.answer.key
            ? {...action.answer, id, inspectionId, step}
            : testResult;
        }),
      };
    case 'answerChecklistItem':
      return {
        ...record,
        checklistAnswers: [
          ...record.checklistAnswers.filter(
            answer => answer.key !== action.answer.key,
          ),
          action.answer,
        ],
      };
    case 'complete':
      return {
        ...record,
        inspection: {
          ...record.inspection,
          status: 'completed',
          completedAt: action.completedAt,
        },
      };
  }
}

import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import type { Bath } from '@/domain/bath';
import { describeIssue } from '@/domain/format/describeIssue';
import { isError, type ValidationIssue } from '@/domain/validation/validationIssue';
import { useSettings } from '@/hooks/useSettings';

type IssueNoticesProps = {
  issues: ValidationIssue[];
  baths: Bath[];
  /** The bath that the page is about. Issues of other baths name their bath. */
  currentBathIndex?: number;
  onOpenIssue?: (issue: ValidationIssue) => void;
};

/** Errors first, then warnings. */
export function IssueNotices({
  issues,
  baths,
  currentBathIndex,
  onOpenIssue,
}: IssueNoticesProps): ReactElement {
  const { unitSystem } = useSettings();
  const sortedIssues = [...issues.filter(isError), ...issues.filter(issue => !isError(issue))];
  return (
    <>
      {sortedIssues.map(issue => {
        const [problem, advice] = describeIssue(issue.code, baths[issue.bathIndex], unitSystem);
        return (
          <Notice
            key={`${issue.bathIndex}-${issue.code}`}
            tone={isError(issue) ? 'danger' : 'warning'}
            title={
              issue.bathIndex === currentBathIndex
                ? problem
                : `Bath ${issue.bathIndex + 1}: ${problem}`
            }
            message={advice}
            onPress={onOpenIssue && (() => onOpenIssue(issue))}
          />
        );
      })}
    </>
  );
}

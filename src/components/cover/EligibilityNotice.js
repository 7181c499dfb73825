import { Notice } from '..';
import { INELIGIBILITY_ICONS } from '../../constants/labels/cover';
import { useTimeZone } from '../../hooks/useTimeZone';
import { describeAwardWarning, describeIneligibility } from '../../utils/eligibilityText';

/** Shows the first reason that blocks `eligibility`, or else its award warnings, or else nothing. */
export function EligibilityNotice({ eligibility: { workerName, reasons, warnings } }) {
  const timeZone = useTimeZone();
  const [reason] = reasons;

  if (!reason) {
    return <AwardWarningsNotice warnings={warnings} />;
  }
  return (
    <Notice
      announce
      tone="danger"
      icon={INELIGIBILITY_ICONS[reason.code]}
      {...describeIneligibility(reason, workerName, timeZone)}
    />
  );
}

export function AwardWarningsNotice({ warnings }) {
  return warnings.map((warning) => {
    const { label, detail } = describeAwardWarning(warning);
    const message = `${detail}. Check clause ${warning.clause} of the SCHADS award.`;
    return <Notice key={warning.code} announce tone="warning" title={label} message={message} />;
  });
}

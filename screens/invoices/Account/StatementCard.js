import { useState } from "react";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import PrintButton from "../../../components/PrintButton.js";
import Row from "../../../components/Row.js";
import { presets } from "../../../theme/index.js";
import PeriodPicker from "../../reports/PeriodPicker.js";
import { usePeriod } from "../../reports/usePeriod.js";
import MailButton from "../MailButton.js";

export default function StatementCard({ customerId }) {
  const [period, setPeriod] = usePeriod();
  const [mailError, setMailError] = useState(null);
  return (
    <Card title="Statement">
      <PeriodPicker period={period} onChange={setPeriod} />
      {mailError && (
        <Notice
          tone="red"
          message={`The statement was not sent. ${mailError}.`}
        />
      )}
      <Row isWrapping>
        <MailButton
          customerId={customerId}
          subject="the statement"
          label={mailError ? "Send again" : "E-mail"}
          sendMail={(api) => api.mailStatement(customerId, period)}
          onSent={({ error }) => setMailError(error)}
          style={presets.grow}
        />
        <PrintButton
          label="Print"
          downloadLabel="Download PDF"
          shareLabel="Share the statement"
          variant="secondary"
          isCompact
          onPress={(outputFile) =>
            outputFile((api) => api.fetchStatementFile(customerId, period))
          }
          style={presets.grow}
        />
      </Row>
    </Card>
  );
}

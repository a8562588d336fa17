import { listCoffeeBatches } from "@drumside/domain/packing/draws.js";
import { roastDateSchema } from "@drumside/domain/shelf/batchSchemas.js";
import { compareBatches } from "@drumside/domain/shelf/shelves.js";
import { useEffect } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { ActivityIndicator } from "react-native";
import Card from "../../../components/Card.js";
import EmptyState from "../../../components/EmptyState.js";
import DateField from "../../../components/form/DateField.js";
import Notice from "../../../components/Notice.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { colors } from "../../../theme/index.js";
import CoffeeField from "../CoffeeField.js";
import ReceivedBatchesCard from "../complaints/ReceivedBatchesCard.js";
import BatchCard from "../RoastDay/BatchCard.js";

/** The device's batches at once, and then those that only the server still has. */
function FoundBatches({ productId, roastDate, customerId }) {
  const records = useRecordSet();
  const query = useServerQuery(["batches", productId, roastDate], (api) =>
    api.findBatches({ productId, roastDate }),
  );
  const fetched = query.data?.records.roastedStock ?? [];
  const batches = listCoffeeBatches(records, productId)
    .filter((batch) => batch.roastDate === roastDate)
    .concat(fetched.filter(({ id }) => !records.get("roastedStock", id)))
    .sort(compareBatches);
  return (
    <>
      {batches.map((batch) => (
        <BatchCard
          key={batch.id}
          batch={batch}
          kg={batch.roastedKg}
          customerId={customerId}
        />
      ))}
      {query.isPending && (
        <ActivityIndicator color={colors.primary} aria-label="Loading" />
      )}
      {query.isError && (
        <Notice
          tone="amber"
          message="Only this device was searched. Older batches need a connection."
        />
      )}
      {query.isSuccess && batches.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No batch of that day"
          message="Try the day before or after."
        />
      )}
    </>
  );
}

export default function FindBatchScreen({ navigation, route }) {
  const { today } = useFormat();
  const records = useRecordSet();
  const customerId = records.get("customers", route.params?.customerId)?.id;
  const form = useForm({
    defaultValues: {
      productId: route.params?.productId ?? null,
      roastDate:
        roastDateSchema.safeParse(route.params?.roastDate).data ?? today,
    },
  });
  const { productId, roastDate } = useWatch({ control: form.control });
  const isComplete =
    Boolean(records.get("products", productId)) &&
    roastDateSchema.safeParse(roastDate).success;
  useEffect(() => {
    if (isComplete) navigation.setParams({ productId, roastDate });
  }, [navigation, isComplete, productId, roastDate]);
  return (
    <FormProvider {...form}>
      <StackScreen title="Find a batch">
        <Card>
          <CoffeeField includesArchived />
          <DateField
            name="roastDate"
            label="Roast date"
            hint="As printed on the bag or the packing slip."
            maxDate={today}
          />
        </Card>
        {isComplete && (
          <FoundBatches
            productId={productId}
            roastDate={roastDate}
            customerId={customerId}
          />
        )}
        {customerId && (
          <ReceivedBatchesCard customerId={customerId} productId={productId} />
        )}
      </StackScreen>
    </FormProvider>
  );
}

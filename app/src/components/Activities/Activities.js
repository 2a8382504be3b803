import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { ActivityRow } from "../Common/ActivityRow";
import { AddButton } from "../Common/AddButton";
import { EmptyState } from "../Common/EmptyState";
import { RowList } from "../Common/RowList";
import { layout } from "../Common/theme";
import { useActivities } from "../Common/useActivities";
import { usePropertyId } from "../Common/useDeal";

export function Activities() {
  const navigation = useNavigation();
  const propertyId = usePropertyId();
  const activities = useActivities("propertyId", propertyId);

  return (
    <View style={layout.fill}>
      <RowList
        tabIndex={0}
        data={activities}
        renderItem={({ item }) => <ActivityRow activity={item} />}
        empty={
          activities && (
            <EmptyState
              icon="history"
              title="No activities yet"
              hint="Stage moves, viewings, e-mails, calls, completed tasks and your notes appear here."
            />
          )
        }
      />
      <AddButton
        label="Add note"
        onPress={() => navigation.navigate("NewNote", { propertyId })}
      />
    </View>
  );
}

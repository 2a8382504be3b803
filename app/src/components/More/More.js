import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { signOut } from "../../actions/session";
import { selectSession } from "../../reducers/session";
import { ListRow } from "../Common/ListRow";
import { Page } from "../Common/Page";
import { Section } from "../Common/Section";

export function More() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { user, inDemo, serverUrl } = useSelector(selectSession);

  return (
    <Page>
      <Section flush title="Account">
        {inDemo ? (
          <ListRow
            title="Create account"
            onPress={() => navigation.navigate("Register")}
          />
        ) : (
          <ListRow title={user.email} detail={serverUrl} />
        )}
        <ListRow
          title={inDemo ? "Leave demo" : "Sign out"}
          onPress={() => dispatch(signOut())}
        />
      </Section>
    </Page>
  );
}

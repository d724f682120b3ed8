import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import { Button } from "../components/Button";
import { ErrorScreen } from "../components/launch/ErrorScreen";

export default function NotFoundScreen() {
  return (
    <ErrorScreen
      icon={Compass}
      title="Nothing here"
      detail="That link does not lead anywhere in Rollcue."
    >
      <Button label="Go to the remote" onPress={() => router.dismissTo("/")} />
    </ErrorScreen>
  );
}

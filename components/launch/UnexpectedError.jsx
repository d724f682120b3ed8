import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Button } from "../Button";
import { ErrorScreen } from "./ErrorScreen";

export function UnexpectedError({ retry }) {
  return (
    <ErrorScreen
      icon={TriangleAlert}
      title="Something went wrong"
      detail="Rollcue has not stopped your camera. If it was recording, it may still be."
    >
      <Button label="Try again" onPress={retry} />
    </ErrorScreen>
  );
}

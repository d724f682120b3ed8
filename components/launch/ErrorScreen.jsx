import { IconTile } from "../IconTile";
import { MessageView } from "../MessageView";
import { Screen } from "../Screen";

/** A whole screen that reports one failure. `children` are its buttons. */
export function ErrorScreen({ icon, title, detail, children }) {
  return (
    <Screen footer={children}>
      <MessageView
        illustration={<IconTile icon={icon} size={88} tone="warning" fill="surface" />}
        title={title}
        detail={detail}
      />
    </Screen>
  );
}

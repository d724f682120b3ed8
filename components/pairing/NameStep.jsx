import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { getFirmwareVersion } from "../../lib/protocol/models";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { Dialog } from "../Dialog";
import { NicknameField } from "../NicknameField";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { useNicknameForm } from "../useNicknameForm";
import { useServices } from "../useServices";
import { useTheme } from "../useTheme";

export function NameStep({ candidate }) {
  const { record, model, isFirmwareOutdated } = candidate;
  const palette = useTheme();
  const navigation = useNavigation();
  const { pairing } = useServices();
  const [blockedAction, setBlockedAction] = useState(null);
  const form = useNicknameForm(record.nickname, async (nickname) => {
    await pairing.saveCamera(nickname);
    router.dismissTo("/");
  });
  usePreventRemove(!form.isSaving, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen
      title="Name your camera"
      footer={<Button label="Save" disabled={form.isSaving} onPress={form.submit} />}
    >
      <Card>
        <Row
          icon={Camera}
          title={model.name}
          caption={`Firmware ${getFirmwareVersion(record.firmware)}`}
        >
          <Check size={24} color={palette.success} />
        </Row>
      </Card>
      <NicknameField form={form} />
      {isFirmwareOutdated && (
        <Banner
          icon={TriangleAlert}
          title="Update the camera’s firmware"
          detail={`Some controls may not work below version ${model.minimumFirmware}.`}
        />
      )}
      {blockedAction && (
        <Dialog
          title="Leave without saving?"
          message="This camera will not be added to Rollcue."
          confirm={{
            label: "Leave",
            variant: "destructive",
            onPress: () => navigation.dispatch(blockedAction),
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

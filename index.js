import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { registerApp } from "./components/registerApp";
import { createAccelerometer } from "./lib/adapters/accelerometer";
import { createAppState } from "./lib/adapters/appState";
import { createBackgroundService } from "./lib/adapters/backgroundService";
import { createBleManagerProvider } from "./lib/adapters/bleManager";
import { createBleTransport } from "./lib/adapters/bleTransport";
import { createBluetooth } from "./lib/adapters/bluetooth";
import { createDatabase } from "./lib/adapters/database";
import { createHaptics } from "./lib/adapters/haptics";
import { createKeepAwake } from "./lib/adapters/keepAwake";
import { createNotifications } from "./lib/adapters/notifications";
import { createQuickActions } from "./lib/adapters/quickActions";
import { createScreenReader } from "./lib/adapters/screenReader";
import { createSpeech } from "./lib/adapters/speech";
import { createVolumeKeys } from "./lib/adapters/volumeKeys";
import { createWidget } from "./lib/adapters/widget";
import { createServices } from "./lib/createServices";
import { setAmbientAudioSession } from "./modules/rollcue-background";

const getBleManager = createBleManagerProvider();

const services = createServices({
  transport: createBleTransport(getBleManager),
  bluetooth: createBluetooth(getBleManager),
  database: createDatabase(),
  keyValueStorage: AsyncStorage,
  createId: randomUUID,
  appState: createAppState(),
  haptics: createHaptics(),
  screenReader: createScreenReader(),
  speech: createSpeech(),
  notifications: createNotifications(),
  keepAwake: createKeepAwake(),
  volumeKeys: createVolumeKeys({ setAmbientAudioSession }),
  accelerometer: createAccelerometer(),
  widget: createWidget(),
  quickActions: createQuickActions(),
  backgroundService: createBackgroundService(),
});

// A background launch mounts no route, so the services cannot wait for a screen.
services.start();
registerApp(services);

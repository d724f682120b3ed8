import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createElement } from "react";
import { registerApp } from "../components/registerApp";
import { createDatabase } from "../lib/adapters/database";
import { createServices } from "../lib/createServices";
import { createSimulator } from "./simulator/createSimulator";
import { SimulatorFrame } from "./simulator/SimulatorFrame";

// Storage is real. The radio, the cameras and the rest of the phone are simulated.
const simulator = createSimulator({ database: createDatabase(), keyValueStorage: AsyncStorage });
const services = createServices({ ...simulator.adapters, createId: randomUUID });

simulator.restore().then(services.start);
registerApp(services, ({ children }) => createElement(SimulatorFrame, { simulator }, children));

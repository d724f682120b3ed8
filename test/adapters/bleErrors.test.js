import { convertLinkError } from "../../lib/adapters/bleErrors";
import { createBleError } from "../fakes/fakeBleScan";

test.each([
  [200, { iosErrorCode: 14 }, "bondLost"],
  [200, { iosErrorCode: 15 }, "failed"],
  [201, { androidErrorCode: 133 }, "failed"],
  [201, { attErrorCode: 5 }, "failed"],
  [401, { attErrorCode: 5 }, "bondLost"],
  [401, { attErrorCode: 15 }, "bondLost"],
  [401, { androidErrorCode: 137 }, "bondLost"],
  [401, { attErrorCode: 14 }, "failed"],
  [403, {}, "failed"],
])("error %i with %j is %s", (errorCode, codes, expectedCode) => {
  const error = convertLinkError("Write", createBleError(errorCode, codes));

  expect(error.code).toBe(expectedCode);
});

test("the message names the operation and the native codes", () => {
  const error = convertLinkError(
    "Connect to AA:BB",
    createBleError(201, { androidErrorCode: 133 }),
  );

  expect(error.message).toBe(
    "Connect to AA:BB failed: BleError 201, errorCode=201, androidErrorCode=133",
  );
});

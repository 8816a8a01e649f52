/** Returns a mock that receives `(commandName, commandArguments)` for each command sent to a native view. */
export function spyOnViewCommands() {
  const onCommand = jest.fn();
  const { dispatchCommand } = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');
  dispatchCommand.mockImplementation((_view, commandName, commandArguments) =>
    onCommand(commandName, commandArguments),
  );
  return onCommand;
}

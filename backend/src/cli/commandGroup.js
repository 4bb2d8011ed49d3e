/** The subcommand `name` of `parent`, made on first use, so that several areas can add to it. */
export const commandGroup = (parent, name) =>
  parent.commands.find((command) => command.name() === name) ?? parent.command(name);

/** What people say around the subject of a question. They do not narrow a search. */
export const FILLER_WORDS = new Set(
  `a about advice affordable after again all am an and any anybody anyone anything are aren as ask at
  be because been before being best better but by can cannot cant cheap could couldn d did didn do
  does doesn doing don dont expert experts find for from get getting give good got great had has have
  having he help helping her here him his how i if im improve in into is isn its just keep keeps know
  knows learn learning like ll look looking m make me mine more much my near need needed needs no not
  now of on or our out over please professional question questions re really s she should so some
  somebody someone something specialist t talk teach than that the their them there these they this
  tips to too try trying understand up urgent us ve very want wants was we were what when where which
  who why will with without won wont would you your`.split(/\s+/),
);

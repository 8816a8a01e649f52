/** Model-written entries for words that WordNet lacks. Each line is `words: definition`. */
export const FUNCTION_WORDS = {
  determiner: `the: marks a person or thing that is already known, or the only one of its kind
    a, an: one, not named before; any one of a kind
    this, these: the one or ones here, or just mentioned
    that, those: the one or ones over there, or mentioned earlier
    my: belonging to the speaker
    your: belonging to the person or people addressed
    thy, thine: (old use) your or yours, said to one person
    his: belonging to the man or boy mentioned
    her: belonging to the woman or girl mentioned
    its: belonging to the thing or animal mentioned
    our: belonging to the speaker and others
    their: belonging to the people or things mentioned
    whose: belonging to which person or thing`,
  pronoun: `I, me: the person who is speaking or writing
    you: the person or people addressed; people in general
    thou, thee: (old use) you, said to one person
    ye: (old use) you, usually said to several people
    he, him: the man, boy or male animal mentioned
    she, her: the woman, girl or female animal mentioned
    it: the thing, animal or situation mentioned
    we, us: the speaker together with others
    they, them: the people or things mentioned; a person whose sex is not stated
    mine: what belongs to me
    yours: what belongs to you
    hers: what belongs to her
    ours: what belongs to us
    theirs: what belongs to them
    myself: me, as the object of my own action or for emphasis
    yourself, yourselves, thyself: you, as the object of your own action or for emphasis
    himself: him, as the object of his own action or for emphasis
    herself: her, as the object of her own action or for emphasis
    itself: it, as the object of its own action or for emphasis
    oneself: a person's own self
    ourselves: us, as the object of our own action or for emphasis
    themselves: them, as the object of their own action or for emphasis
    who, whom: which person; introduces more about a person just named
    which: what one of several; introduces more about a thing just named
    what: asks for a thing to be named; the thing that
    whoever, whomever, whosoever, whoso: any person who
    whichever: any one that
    anybody, anyone: any person at all
    anything: any thing at all
    everybody, everyone: every person
    everything: all things
    something: a thing that is not named or not known
    others: the remaining or different people or things`,
  preposition: `of: belonging to, made from or concerning
    to: in the direction of; also marks the infinitive of a verb
    in: inside a space, a period or a state
    on, upon: touching the top or surface of; about; at the time of
    at: marks an exact place, time or rate
    by: next to; through the action of; not later than
    for: meant to reach or benefit; because of; during
    from: starting at; having as its source
    with: in the company of; having; by means of
    without: not having; (old use) outside
    into: to the inside of; to the state of
    onto: to a position on
    unto: (old use) to
    against: in opposition to; in contact with
    among, amongst: in the middle of; as one of
    amid, amidst: surrounded by
    beside: at the side of
    toward, towards: in the direction of; in relation to
    during: throughout or within the time of
    despite: without being prevented by
    except: not including
    per: for each
    via: by way of
    versus: against; compared with`,
  conjunction: `and: joins words or statements that go together
    or: introduces another possibility
    nor: and not; continues a negative statement
    but: introduces a contrast or an exception
    if: on the condition that; whether
    unless: except if
    because: for the reason that
    although, though, albeit: in spite of the fact that
    as: in the way that; while; because
    than: introduces the second part of a comparison
    that: introduces a reported statement, a result or a purpose
    since: from the time that; because
    until, till: up to the time that
    while, whilst: during the time that; although
    whereas: in contrast with the fact that
    whether: introduces a choice or a doubt between possibilities
    lest: for fear that; so that something does not happen
    ere: (old use) before
    whenever: at any or every time that`,
  adverb: `when: at what time; at the time that
    where: in or to what place; in the place that
    why: for what reason
    how: in what way; to what degree
    else: besides; otherwise
    whither: (old use) to what place
    wherefore: (old use) for what reason; for which reason
    whereby: by which
    wherein: in which
    whereof: of which
    whereupon, whereon: on which; immediately after which
    wherewith: with which
    thereupon: immediately after that`,
  verb: `can, canst: is able to or is allowed to
    could, couldst: was able to; would be able to
    may, mayst: is possible or is permitted
    might: expresses a weaker or past possibility
    must: is obliged to; is certain to
    shall, shalt: expresses the future, an intention or a command
    should, shouldst: expresses what is right or is expected
    will, wilt: expresses the future or a willingness
    would, wouldst: expresses an imagined result, a past habit or a polite wish
    ought: expresses a duty or what is probable
    cannot, can't: is not able to or is not allowed to
    won't: short for will not
    shan't: short for shall not
    ain't: (informal) am not, is not, are not or has not
    'tis: (old use) short for it is
    'twas: (old use) short for it was`,
  interjection: `oh: expresses surprise, pain or sudden feeling
    ah, aha: expresses understanding, pleasure or regret
    eh: asks for agreement or for something to be repeated
    hey: calls for attention
    lo: (old use) look
    aye, ay: yes`,
};

"""A few hundred generated leads, with more of them around the launch and in the last week."""

from datetime import timedelta
from random import Random

from faker import Faker

from dev.demo.featured import STORY_URL
from dev.demo.journey import DemoWorkspace, Journey
from leadlight.clock import get_current_time
from leadlight.text import fold_text

LEAD_COUNT = 520
# Longer than any journey, so that no event lies in the future.
JOURNEY_HOURS = 9
ARCHIVE_AGE = timedelta(days=12)

HANDLE_TEMPLATES = (
    "{first}.bakes",
    "{first}.{last}",
    "{first}_{last}",
    "{last}.kitchen",
    "athomewith{first}",
    "{first}sloaves",
    "{first}.and.rye",
)
COMMENT_TEMPLATES = (
    "{keyword}",
    "{keyword} please!",
    "{keyword} 🙏",
    "Need this. {keyword}",
    "{keyword}!! My starter thanks you",
)
EMAIL_TEMPLATES = ("{email}", "{email} thank you!", "It's {email}", "Yes please! {email}")
QUESTIONS_AND_REPLIES = (
    ("Can I use plain flour instead of bread flour?", "You can. Hold back 20 g of water."),
    ("My starter smells like nail polish, is it dead?", "Just hungry! Feed it twice today."),
    ("How long do I keep access to the course?", "Forever, including every update."),
    ("Do I really need a Dutch oven?", "No, a roasting tin turned over the loaf works."),
    ("Is there a payment plan?", "Yes, three monthly payments. Choose it at checkout."),
    ("My kitchen is freezing, any tips?", "Proof in the oven with only the light on."),
    ("Can I give the course as a gift?", "Of course! Enter their email at checkout."),
    ("Why is my loaf gummy inside?", "Let it cool for two full hours before you slice."),
)
STORY_REPLIES = (
    "That ear! 😍",
    "Making this on Sunday",
    "Recipe please!!",
    "How long in the oven?",
)
THANKS = ("Thank you!", "You’re the best 🙏", "Trying it tonight", "That makes so much sense")
TAGS = ("beginner", "baker", "winter launch", "gluten free", "gift", "rye", "vip")
PATHS = ("/sourdough-course", "/starter-rescue-kit", "/weekend-bakes")


def add_generated_journeys(workspace: DemoWorkspace) -> None:
    random = Random(11)
    faker = Faker(["en_US", "en_GB", "es_ES", "fr_FR", "sv_SE"], use_weighting=False)
    faker.seed_instance(11)
    for number in range(LEAD_COUNT):
        first_name, last_name = faker.first_name(), faker.last_name()
        first, last = (_keep_letters(name) for name in (first_name, last_name))
        is_signup = random.random() < 0.14
        handle = (
            None if is_signup else random.choice(HANDLE_TEMPLATES).format(first=first, last=last)
        )
        age = _choose_age(random)
        journey = Journey(workspace, f"{first_name} {last_name}", handle, get_current_time() - age)
        email = f"{first}.{last}{number % 97}@example.com"
        if is_signup:
            _continue_to_purchase(journey.sign_up(email), random)
        elif random.random() < 0.7:
            _comment_keyword(journey, email, random)
        else:
            _ask_question(journey, random)
            if random.random() < 0.25:
                journey.contact.email = email
                journey.wait(minutes=30).visit(random.choice(PATHS)).move_to("Bought")
        journey.add_tags(*random.sample(TAGS, random.choices((0, 1, 2), (6, 3, 1))[0]))
        if journey.conversation is not None and age > ARCHIVE_AGE:
            journey.conversation.archived = random.random() < 0.6


def _keep_letters(name: str) -> str:
    return "".join(letter for letter in fold_text(name) if letter.isascii() and letter.isalpha())


def _choose_age(random: Random) -> timedelta:
    first_day, last_day = random.choices([(0, 7), (16, 23), (7, 30), (30, 170)], (2, 2, 2, 4))[0]
    return timedelta(days=random.uniform(first_day, last_day), hours=JOURNEY_HOURS)


def _comment_keyword(journey: Journey, email: str, random: Random) -> None:
    keyword = random.choices(("GUIDE", "RESCUE"), (7, 3))[0]
    journey.comment(keyword, random.choice(COMMENT_TEMPLATES).format(keyword=keyword))
    if random.random() < 0.72:
        journey.wait(minutes=random.uniform(1, 50))
        _continue_to_purchase(journey.give_email(email, random.choice(EMAIL_TEMPLATES)), random)


def _continue_to_purchase(journey: Journey, random: Random) -> None:
    if random.random() < 0.34:
        return
    journey.wait(minutes=random.uniform(5, 120)).open_freebie()
    if random.random() < 0.3:
        return
    journey.wait(minutes=random.uniform(10, 120)).visit(random.choice(PATHS))
    if journey.conversation is not None and random.random() < 0.5:
        _ask_question(journey.wait(minutes=5), random)
    journey.move_to(random.choices(("Hot", "Bought"), (2, 8))[0])


def _ask_question(journey: Journey, random: Random) -> None:
    question, reply = random.choice(QUESTIONS_AND_REPLIES)
    if random.random() < 0.4:
        journey.write(random.choice(STORY_REPLIES), story_url=STORY_URL).wait(minutes=1)
    journey.write(question)
    if random.random() < 0.85:
        journey.wait(minutes=random.uniform(4, 90))
        journey.receive_reply(reply, is_from_member=random.random() < 0.3)
        if random.random() < 0.4:
            journey.wait(minutes=random.uniform(2, 40)).write(random.choice(THANKS))
            journey.conversation.dismissed_at = journey.time

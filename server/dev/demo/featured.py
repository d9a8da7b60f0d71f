"""Recent conversations that between them show every state of the inbox."""

from datetime import timedelta

from dev.demo.journey import DemoWorkspace, Journey
from dev.settings import STAND_IN_URL
from dev.stand_ins.instagram.images import build_image_url
from leadlight.clock import get_current_time

STORY_URL = build_image_url(STAND_IN_URL, "boule", 1, is_story=True)
PHOTO = {"kind": "image", "url": build_image_url(STAND_IN_URL, "crumb", 3), "title": None}
REEL = {"kind": "reel", "url": None, "title": "Baguettes in a home oven"}


def add_featured_journeys(workspace: DemoWorkspace) -> None:
    def start_journey(name: str, handle: str, **age: float) -> Journey:
        return Journey(workspace, name, handle, get_current_time() - timedelta(**age))

    nora = start_journey("Nora Lindgren", "nora.bakes", hours=26, minutes=20).add_tags("baker")
    nora.comment("GUIDE", "GUIDE please! 🙏").wait(minutes=2).give_email("nora@example.com")
    nora.wait(hours=3).write("Does the course cover rye starters?", story_url=STORY_URL)

    theo = start_journey("Theo Marsh", "theo.makes", days=20, hours=21)
    theo.add_tags("vip", "winter launch").comment("GUIDE", "Guide! Mine never rises")
    theo.wait(minutes=9).give_email("theo@example.com", "sure, it's {email}")
    theo.wait(hours=2).open_freebie().wait(days=2).visit("/sourdough-course")
    theo.wait(minutes=4).write("Is the course useful if I want to sell bread one day?")
    theo.wait(minutes=25).receive_reply("Very! Module 6 is all about baking in batches.")
    theo.add_note("Opening a micro-bakery in spring. Offer the pricing workshop.")
    theo.wait(days=17, hours=21).write("I paid but can’t find my download").move_to("Bought")

    isla = start_journey("Isla Oakley", "isla.and.oak", minutes=3)
    isla.comment("GUIDE", "Yes please, send me the guide")

    mika = start_journey("Mika Aalto", "mika.loaf", minutes=18)
    mika.write("That crumb is unreal 😍 what flour is this?", story_url=STORY_URL)

    june = start_journey("June Park", "june.kitchen", hours=3).add_tags("beginner")
    june.write("Hi Maya! I just ordered a banneton because of you")
    june.wait(seconds=40).write("Do I flour it or use the cloth liner?")
    june.wait(minutes=50).receive_reply("Rice flour, no liner. It never sticks.")
    june.wait(minutes=41).write("Amazing, thank you!!")
    june.wait(minutes=20).receive_reply("Enjoy, tag me in the first bake", is_from_member=True)

    alba = start_journey("Alba Ruiz", "alba.crumb", hours=6, minutes=10)
    alba.comment("RESCUE", "rescue 😭").wait(minutes=6).give_email("alba@example.com")

    ravi = start_journey("Ravi Kapoor", "ravi_proofs", hours=1, minutes=12)
    ravi.comment("GUIDE", "guide").wait(minutes=20).write("Is it free, or is there a catch?")
    ravi.receive_reminder()

    lena = start_journey("Lena Vogt", "lena.backt", days=4, hours=9).add_tags("baker", "rye")
    lena.comment("RESCUE", "RESCUE").wait(minutes=3).give_email("lena@example.com")
    lena.wait(hours=1).open_freebie().wait(days=3, hours=22).visit("/sourdough-course")
    lena.wait(hours=1).write("", attachments=[PHOTO]).wait(seconds=20)
    lena.write("Day 4 of your rescue plan!! Is this underproofed?").move_to("Hot")

    layla = start_journey("ليلى حداد", "layla.khubz", hours=13)
    layla.write("مرحبا! هل الدورة مناسبة للمبتدئين؟")

    hana = start_journey("Hana Sato", "the.tiny.tokyo.sourdough.diary", hours=19, minutes=30)
    hana.write("", attachments=[REEL]).wait(minutes=1)
    hana.write("My oven only reaches 230°C. Will this still work? You can mail hana@example.com")

    oskar = start_journey("Oskar Berg", "oskar.grain", days=2, hours=5)
    oskar.comment("GUIDE", "GUIDE").wait(minutes=12).write("Actually I already have it, thanks!")
    oskar.wait(minutes=30).receive_reply("Ha, perfect. How did the first loaf go?")
    oskar.wait(hours=1).write("Flat but delicious. The second one had an ear!")
    oskar.wait(minutes=5).receive_reply("Glad it worked out")
